export {BillingPanel} from './BillingPanel';
export {fakeBillingService as devBillingService} from './fakeBillingService';
