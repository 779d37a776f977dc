export {ProgramStart} from './ProgramStart';
