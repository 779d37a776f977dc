import type {FunctionMap} from '../platform/FunctionMap';
import type {ServerServices} from '../platform/ServerServices';

export function createPracticeFunctions(
  _services: ServerServices,
): FunctionMap {
  return {};
}
