export {PermissionNotice} from './PermissionNotice';
