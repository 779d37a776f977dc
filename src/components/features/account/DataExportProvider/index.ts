export {DataExportProvider} from './DataExportProvider';
