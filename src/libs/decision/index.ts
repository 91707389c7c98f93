export {
  type Choice,
  CHOICES,
  type DecidedFile,
  type Decision,
  decisionOn,
  REVIEWER_MAX_LENGTH,
} from './Decision';
export { againstAccepting, type DecisionWords, describeDecision } from './describeDecision';
