import { refuseIntegration } from '../../../domain/integrations/calls';
import type { Problem } from '../../../domain/integrations/connection';
import { Refusal } from '../../../domain/refusal';

/** An outside service said no, or nothing. As a refusal, it reaches a calling phone in plain words. */
export class ServiceFailure extends Refusal {
  readonly problem: Problem;
  /** Undefined if no readable answer came, so that nobody knows whether the service acted. */
  readonly status?: number;
  /** The service's own name or number for the error. */
  readonly code?: string | number;
  /** How long the service asked to be left alone. */
  readonly wait?: number;

  constructor(problem: Problem, answer: Pick<ServiceFailure, 'status' | 'code' | 'wait'> = {}) {
    super(refuseIntegration(problem).reason);
    this.problem = problem;
    this.status = answer.status;
    this.code = answer.code;
    this.wait = answer.wait;
  }

  /** Whether the same request may work later, with nobody doing anything. */
  get isPassing(): boolean {
    return ['rateLimited', 'unreachable', 'maintenance'].includes(this.problem);
  }
}

export function problemOfStatus(status: number): Problem {
  if (status === 401) return 'revoked';
  if (status === 403) return 'restricted';
  if (status === 429) return 'rateLimited';
  return status >= 500 ? 'unreachable' : 'refused';
}

export function wasAnswered(error: unknown, status: number): boolean {
  return error instanceof ServiceFailure && error.status === status;
}
