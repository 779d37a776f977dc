export {dequeuePushes} from '../../push/fakePushSender';
