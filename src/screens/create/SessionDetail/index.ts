export {SessionDetail} from './SessionDetail';
