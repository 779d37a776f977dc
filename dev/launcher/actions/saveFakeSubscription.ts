export {saveFakeSubscription} from '../../billing/storedSubscriptions';
