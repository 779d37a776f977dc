export {ProgramDay} from './ProgramDay';
