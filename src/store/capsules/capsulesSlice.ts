import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {type Capsule, mergeCapsules} from '@sotto/domain/capsules';

/** The first page of each list, with no bodies. A list is undefined until it has been read. */
interface CapsulesState {
  sealed?: Capsule[];
  arrived?: Capsule[];
}

const initialState: CapsulesState = {};

export const capsulesSlice = createSlice({
  name: 'capsules',
  initialState,
  reducers: {
    setSealed(state, action: PayloadAction<Capsule[]>) {
      state.sealed = action.payload;
    },
    setArrived(state, action: PayloadAction<Capsule[]>) {
      state.arrived = action.payload;
    },
    /** Applies the result of a call, which listeners can lag behind. */
    upsertCapsule(state, {payload: capsule}: PayloadAction<Capsule>) {
      const listName = capsule.status === 'sealed' ? 'sealed' : 'arrived';
      state[listName] = mergeCapsules(state[listName] ?? [], [capsule]);
    },
    removeCapsule(state, {payload: capsuleId}: PayloadAction<string>) {
      state.sealed = state.sealed?.filter(({id}) => id !== capsuleId);
      state.arrived = state.arrived?.filter(({id}) => id !== capsuleId);
    },
  },
  selectors: {
    selectIsLoaded: state => Boolean(state.sealed && state.arrived),
    selectCapsules: createSelector(
      [
        (state: CapsulesState) => state.sealed,
        (state: CapsulesState) => state.arrived,
      ],
      (sealed, arrived) => mergeCapsules(sealed ?? [], arrived ?? []),
    ),
  },
});
