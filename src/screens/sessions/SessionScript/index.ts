export {SessionScript} from './SessionScript';
