import {useEffect, useState} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import type {Cuisine} from '../entities/Cuisine';
import {type Decision, rerollDecision} from '../entities/Decision';
import {useStores} from './useScreenContext';

export const ROLL_DURATION_MS = 2500;
export const REDUCED_MOTION_ROLL_DURATION_MS = 400;

interface RollOptions {
    drawResult: (previousCuisineId?: string) => Cuisine;
    createDecision: (result: Cuisine, now: number) => Decision;
    /** Shows each result at once, with no reel. */
    isImmediate?: boolean;
}

interface RollState {
    decision: Decision;
    result: Cuisine;
    isRolling: boolean;
    /** True when a re-roll gave the previous result again. */
    isRepeat: boolean;
}

/** Rolls on mount and on `reroll`. Each result is saved first, and revealed when the reel stops or the user leaves. */
export function useRoll({drawResult, createDecision, isImmediate}: RollOptions): RollState & {reroll: () => void} {
    const {decisions} = useStores();
    const animatedDurationMs = useReducedMotion() ? REDUCED_MOTION_ROLL_DURATION_MS : ROLL_DURATION_MS;
    const durationMs = isImmediate ? 0 : animatedDurationMs;
    const [state, setState] = useState<RollState>(() => {
        const result = drawResult();
        return {decision: createDecision(result, Date.now()), result, isRolling: true, isRepeat: false};
    });

    useEffect(() => {
        if (!state.isRolling) {
            return;
        }
        decisions.saveRoll(state.decision);
        const timer = setTimeout(() => setState({...state, isRolling: false}), durationMs);
        return () => {
            clearTimeout(timer);
            decisions.revealRoll(state.decision);
        };
    }, [state, decisions, durationMs]);

    function reroll(): void {
        const result = drawResult(state.result.id);
        const decision = rerollDecision(state.decision, result, Date.now());
        setState({decision, result, isRolling: true, isRepeat: result.id === state.result.id});
    }

    return {...state, isRolling: state.isRolling && !isImmediate, reroll};
}
