import type {FunctionMap} from '../platform/FunctionMap';
import type {ServerServices} from '../platform/ServerServices';

export function createLiveFunctions(_services: ServerServices): FunctionMap {
  return {};
}
