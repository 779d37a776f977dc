export {ExportDataRow} from './ExportDataRow';
