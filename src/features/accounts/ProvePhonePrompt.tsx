import { ProofPrompt } from './ProofPrompt';

export const ProvePhonePrompt = () => <ProofPrompt kind="phone" offersChange />;
