import {render, screen} from '@testing-library/react-native';

import {describeEvent} from './eventText';
import {StatusChanges} from './StatusChanges';

const DEMOTION = {
  id: 'change',
  entity: 'statusChange',
  cardLabel: 'Cow',
  skillName: 'Farm animals',
  fromStatus: 'mastered',
  toStatus: 'acquired',
  setBy: 'auto',
};

describe('a demotion', () => {
  it('has its own badge', () => {
    render(<StatusChanges statusChanges={[DEMOTION]} />);
    expect(screen.getByText('Back to acquired')).toBeOnTheScreen();
  });

  it('has its own title', () => {
    expect(describeEvent(DEMOTION).title).toBe('Cow moved back to acquired');
  });
});
