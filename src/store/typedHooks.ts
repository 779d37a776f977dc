import type {Dispatch} from '@reduxjs/toolkit';
import {useDispatch, useSelector, useStore} from 'react-redux';

import type {RootState} from './createAccountStore';

export const useAppDispatch = useDispatch.withTypes<Dispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore<RootState>;
