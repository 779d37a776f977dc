export {Reflection} from './Reflection';
