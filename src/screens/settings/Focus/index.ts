export {Focus} from './Focus';
