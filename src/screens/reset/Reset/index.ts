export {Reset} from './Reset';
