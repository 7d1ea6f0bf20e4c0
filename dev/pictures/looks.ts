export type Hull =
  'sloop' | 'schooner' | 'trawler' | 'motorYacht' | 'catamaran' | 'lobsterBoat' | 'passengerVessel';
export type HullColor = 'white' | 'cream' | 'navy' | 'green' | 'black' | 'red' | 'teal' | 'blue';
export type Light = 'dawn' | 'morning' | 'overcast' | 'golden' | 'dusk';
export type Coast = 'headland' | 'lighthouse' | 'lowShore' | 'palms' | 'peaks' | 'ridge';
export type BoatView = 'profile' | 'atSea' | 'fromDeck';

export interface BoatLook {
  hull: Hull;
  color: HullColor;
  light: Light;
  coast: Coast;
  /** Places the clouds, waves and shore. An odd seed turns the boat to face left. */
  seed: number;
}

export type ProductLook =
  | 'saltUrn'
  | 'sandUrn'
  | 'shellUrn'
  | 'pillowUrn'
  | 'rosePetals'
  | 'wreath'
  | 'lei'
  | 'roses'
  | 'bell'
  | 'chart'
  | 'pendant'
  | 'keepsakeBox';
