export {listMails as getMails} from '../mailbox';
