import {useState} from 'react';
import type {Position} from '../entities/Position';
import {isInRegion, type Region, scaleRegion} from '../entities/Region';

// The map counts as moved once its centre leaves this central fraction of the region that the app last showed.
const UNMOVED_REGION_FRACTION = 0.1;
const FOCUS_REGION_FRACTION = 0.85;

interface CameraState {
    fittedRegion: Region;
    cameraRegion: Region;
    visibleRegion: Region;
}

export interface MapCamera {
    cameraRegion: Region;
    visibleRegion: Region;
    /** True when the user has panned away from `cameraRegion`. */
    hasMoved: boolean;
    onRegionChange: (region: Region) => void;
    /** Centres `position` unless it is already well inside the visible region. */
    showPosition: (position: Position) => void;
    /** Takes the region that the user panned to as the one that the app shows. */
    acceptVisibleRegion: () => void;
    resetCamera: () => void;
}

function createCameraState(fittedRegion: Region, region: Region = fittedRegion): CameraState {
    return {fittedRegion, cameraRegion: {...region}, visibleRegion: region};
}

/** Follows `fittedRegion`, which must keep its identity until the map should move. Null leaves the map where it is. */
export function useMapCamera(fittedRegion: Region | null, initialRegion: Region): MapCamera {
    const [state, setState] = useState(() => createCameraState(fittedRegion ?? initialRegion));
    if (fittedRegion && fittedRegion !== state.fittedRegion) {
        setState(createCameraState(fittedRegion));
    }
    const {cameraRegion, visibleRegion} = state;
    return {
        cameraRegion,
        visibleRegion,
        hasMoved: !isInRegion(visibleRegion, scaleRegion(cameraRegion, UNMOVED_REGION_FRACTION)),
        onRegionChange: region => setState(previous => ({...previous, visibleRegion: region})),
        showPosition: ({lat, lon}) => {
            if (!isInRegion({lat, lon}, scaleRegion(visibleRegion, FOCUS_REGION_FRACTION))) {
                setState(createCameraState(state.fittedRegion, {...visibleRegion, lat, lon}));
            }
        },
        acceptVisibleRegion: () => setState(createCameraState(state.fittedRegion, visibleRegion)),
        resetCamera: () => setState(previous => createCameraState(previous.fittedRegion)),
    };
}
