export {EnrollmentLoading} from './EnrollmentLoading';
