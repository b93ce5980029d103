import type {z} from 'zod';
import {FAULT_CODES, Refusal, type Fault, type FaultCode} from './errors';

const MOST_FAULTS_REPORTED = 50;

function faultCodeOf(issue: z.core.$ZodIssue): FaultCode {
  return FAULT_CODES.find(code => code === issue.message) ?? 'invalid';
}

export function faultsOf(error: z.ZodError): Fault[] {
  return error.issues
    .slice(0, MOST_FAULTS_REPORTED)
    .map(issue => ({path: issue.path.join('.'), code: faultCodeOf(issue)}));
}

function refusalFor(fields: Fault[]): Refusal {
  const isAbroad = fields.some(field => field.code === 'outside_luxembourg');
  return new Refusal(isAbroad ? 'outside_luxembourg' : 'validation_failed', {fields});
}

export function refuseFaults(faults: Fault[]): void {
  if (faults.length > 0) {
    throw refusalFor(faults);
  }
}

export function parseOrRefuse<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
): z.output<Schema> {
  const result = schema.safeParse(value, {
    error: issue => (issue.input === undefined ? 'required' : undefined),
  });
  if (!result.success) {
    throw refusalFor(faultsOf(result.error));
  }
  return result.data;
}
