import {reportContentContract} from '@sotto/domain/reports';

import {createCallable} from '../platform/createCallable';
import type {FunctionMap} from '../platform/FunctionMap';
import type {ServerServices} from '../platform/ServerServices';
import {reportContent} from '../reports/reportContent';

export function createReportFunctions(services: ServerServices): FunctionMap {
  return {
    reportContent: createCallable(
      services,
      reportContentContract,
      reportContent,
    ),
  };
}
