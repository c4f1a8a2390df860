import {useSelector} from 'react-redux';

import {selectProgram} from '~/store/records/recordsSelectors';

import {useChild} from './useChild';

/** Returns the {skill, cards} entries of the child of the enclosing ChildScope. */
export const useProgram = () => {
  const child = useChild();
  return useSelector(state => selectProgram(state, child.id));
};
