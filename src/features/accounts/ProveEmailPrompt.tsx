import { ProofPrompt } from './ProofPrompt';

export const ProveEmailPrompt = () => <ProofPrompt kind="email" offersChange />;
