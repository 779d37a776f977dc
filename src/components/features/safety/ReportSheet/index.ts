export {ReportSheet} from './ReportSheet';
