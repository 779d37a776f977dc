export {readServerSettings as getServerSettings} from '../../functions/serverSettings';
