import {useEffect, useImperativeHandle, useState} from 'react';
import {useStore} from 'zustand';
import type {Camera, ViewfinderProps} from '../../../src/device/camera';
import type {Scanner} from '../../../src/device/scanner';
import {pageAsSvg} from '../../samples/drawings/page';
import {paperPages} from '../../samples/drawings/papers';
import {SCENES, drawScene} from '../../samples/drawings/scenes';
import {nth} from '../../samples/drawings/shapes';
import {simulator} from '../simulator';
import {photograph, svgUri} from './pictures';

const SENSOR_WIDTH = 2_400;

async function shoot(svg: string): Promise<string> {
  return URL.createObjectURL(await photograph(svg));
}

let shotsTaken = 0;

function Viewfinder({ref, isActive, onUnavailable}: ViewfinderProps) {
  const hasCamera = useStore(simulator, state => state.hasCamera);
  const [shot, setShot] = useState(shotsTaken);
  const view = drawScene(nth(SCENES, shot), {palette: shot, width: SENSOR_WIDTH});

  useImperativeHandle(ref, () => ({
    capture() {
      setShot(++shotsTaken);
      return shoot(view);
    },
  }));
  useEffect(() => {
    if (!hasCamera) {
      onUnavailable();
    }
  }, [hasCamera, onUnavailable]);

  return hasCamera && isActive && <img className="viewfinder" alt="" src={svgUri(view)} />;
}

export const camera: Camera = {
  requestPermission: async () => simulator.getState().camera,
  Viewfinder,
};

let pagesScanned = 0;

export const scanner: Scanner = {
  async scan() {
    const {hasCamera, camera: permission, pagesPerScan} = simulator.getState();
    if (!hasCamera || permission !== 'granted') {
      return {outcome: 'unavailable'};
    }
    const pile = (
      ['cadastral_extract', 'energy_certificate', 'plans', 'notarial_deed'] as const
    ).flatMap(paper => paperPages(paper));
    const pageUris = await Promise.all(
      Array.from({length: pagesPerScan}, () => shoot(pageAsSvg(nth(pile, pagesScanned++)))),
    );
    return pageUris.length > 0 ? {outcome: 'scanned', pageUris} : {outcome: 'cancelled'};
  },
};
