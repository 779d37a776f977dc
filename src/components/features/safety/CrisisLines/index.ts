export {CrisisLines} from './CrisisLines';
