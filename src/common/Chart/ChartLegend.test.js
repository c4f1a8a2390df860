import {render, screen} from '@testing-library/react-native';

import {ChartLegend} from './ChartLegend';

describe('ChartLegend', () => {
  it('lists each line with all of its dates', () => {
    const markers = [
      {date: '2020-03-01', type: 'event', label: 'Sick'},
      {date: '2020-03-02', type: 'phase', phase: 'mixed'},
      {date: '2020-03-03', type: 'event', label: 'Sick'},
    ];
    render(<ChartLegend graph={{metric: 'trial_count', markers}} />);
    expect(
      screen.getByText('Sick: Mar 1, 2020 · Mar 3, 2020'),
    ).toBeOnTheScreen();
    expect(
      screen.getByText('Baseline and Teaching: Mar 2, 2020'),
    ).toBeOnTheScreen();
  });
});
