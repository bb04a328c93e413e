import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  filtersChanged,
  filtersCleared,
  selectBoardFilters,
} from '../../store/boards/filtersSlice.js';
import { selectSettings, settingsChanged } from '../../store/boards/settingsSlice.js';

/** Returns a board's filter and sort, and their setters. The sort and step-free filter are stored settings. */
export function useBoardFilter(board) {
  const dispatch = useDispatch();
  const boardFilters = useSelector((state) => selectBoardFilters(state, board));
  const { sort, stepFreeOnly } = useSelector(selectSettings);
  const filter = useMemo(
    () => ({ board, stepFreeOnly, ...boardFilters }),
    [board, boardFilters, stepFreeOnly],
  );

  return {
    filter,
    sort,
    setSort: (value) => dispatch(settingsChanged({ sort: value })),
    setStepFreeOnly: (value) => dispatch(settingsChanged({ stepFreeOnly: value })),
    changeFilter: (changes) => dispatch(filtersChanged({ board, ...changes })),
    clearFilter: () => dispatch(filtersCleared(board)),
  };
}
