import {useStore} from 'zustand';
import type {Conditions} from '../conditions';
import {simulator} from '../simulator';

/** One condition of the phone, as a control's props. */
export function useCondition<Name extends keyof Conditions>(name: Name) {
  return {
    value: useStore(simulator, state => state[name]),
    onChange: (value: Conditions[Name]) => simulator.setState({[name]: value}),
  };
}
