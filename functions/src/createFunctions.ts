import {createAccountFunctions} from './account/createAccountFunctions';
import {createAuthFunctions} from './auth/createAuthFunctions';
import {createBillingFunctions} from './billing/createBillingFunctions';
import {createCapsuleFunctions} from './capsules/createCapsuleFunctions';
import {createCatalogFunctions} from './catalog/createCatalogFunctions';
import {createFileFunctions} from './files/createFileFunctions';
import {createGuideFunctions} from './guide/createGuideFunctions';
import {createLiveFunctions} from './live/createLiveFunctions';
import type {FunctionMap} from './platform/FunctionMap';
import type {ServerServices} from './platform/ServerServices';
import {createPracticeFunctions} from './practice/createPracticeFunctions';
import {createReportFunctions} from './reports/createReportFunctions';
import {createSessionFunctions} from './sessions/createSessionFunctions';
import {createVoiceCloneFunctions} from './voiceClone/createVoiceCloneFunctions';
import {createWritingFunctions} from './writing/createWritingFunctions';

export function createFunctions(services: ServerServices): FunctionMap {
  return {
    ...createAccountFunctions(services),
    ...createAuthFunctions(services),
    ...createBillingFunctions(services),
    ...createCapsuleFunctions(services),
    ...createCatalogFunctions(services),
    ...createFileFunctions(services),
    ...createGuideFunctions(services),
    ...createLiveFunctions(services),
    ...createPracticeFunctions(services),
    ...createReportFunctions(services),
    ...createSessionFunctions(services),
    ...createVoiceCloneFunctions(services),
    ...createWritingFunctions(services),
  };
}
