export {SessionSync} from './SessionSync';
