import { faAnchorCircleCheck } from '@fortawesome/free-solid-svg-icons/faAnchorCircleCheck';
import { faAnchorCircleExclamation } from '@fortawesome/free-solid-svg-icons/faAnchorCircleExclamation';
import { faAnchorCircleXmark } from '@fortawesome/free-solid-svg-icons/faAnchorCircleXmark';
import { faAnchorLock } from '@fortawesome/free-solid-svg-icons/faAnchorLock';
import { faArrowDownUpAcrossLine } from '@fortawesome/free-solid-svg-icons/faArrowDownUpAcrossLine';
import { faArrowDownUpLock } from '@fortawesome/free-solid-svg-icons/faArrowDownUpLock';
import { faBiohazard } from '@fortawesome/free-solid-svg-icons/faBiohazard';
import { faBridgeCircleCheck } from '@fortawesome/free-solid-svg-icons/faBridgeCircleCheck';
import { faBridgeCircleExclamation } from '@fortawesome/free-solid-svg-icons/faBridgeCircleExclamation';
import { faBridgeCircleXmark } from '@fortawesome/free-solid-svg-icons/faBridgeCircleXmark';
import { faBridgeLock } from '@fortawesome/free-solid-svg-icons/faBridgeLock';
import { faBugs } from '@fortawesome/free-solid-svg-icons/faBugs';
import { faBuildingCircleCheck } from '@fortawesome/free-solid-svg-icons/faBuildingCircleCheck';
import { faBuildingCircleExclamation } from '@fortawesome/free-solid-svg-icons/faBuildingCircleExclamation';
import { faBuildingCircleXmark } from '@fortawesome/free-solid-svg-icons/faBuildingCircleXmark';
import { faBuildingLock } from '@fortawesome/free-solid-svg-icons/faBuildingLock';
import { faBurst } from '@fortawesome/free-solid-svg-icons/faBurst';
import { faCarOn } from '@fortawesome/free-solid-svg-icons/faCarOn';
import { faCloudBolt } from '@fortawesome/free-solid-svg-icons/faCloudBolt';
import { faCloudShowersHeavy } from '@fortawesome/free-solid-svg-icons/faCloudShowersHeavy';
import { faCloudShowersWater } from '@fortawesome/free-solid-svg-icons/faCloudShowersWater';
import { faExplosion } from '@fortawesome/free-solid-svg-icons/faExplosion';
import { faFireFlameCurved } from '@fortawesome/free-solid-svg-icons/faFireFlameCurved';
import { faHandcuffs } from '@fortawesome/free-solid-svg-icons/faHandcuffs';
import { faHandsBound } from '@fortawesome/free-solid-svg-icons/faHandsBound';
import { faHillAvalanche } from '@fortawesome/free-solid-svg-icons/faHillAvalanche';
import { faHillRockslide } from '@fortawesome/free-solid-svg-icons/faHillRockslide';
import { faHouseChimneyCrack } from '@fortawesome/free-solid-svg-icons/faHouseChimneyCrack';
import { faHouseCircleCheck } from '@fortawesome/free-solid-svg-icons/faHouseCircleCheck';
import { faHouseCircleExclamation } from '@fortawesome/free-solid-svg-icons/faHouseCircleExclamation';
import { faHouseCircleXmark } from '@fortawesome/free-solid-svg-icons/faHouseCircleXmark';
import { faHouseFire } from '@fortawesome/free-solid-svg-icons/faHouseFire';
import { faHouseFloodWater } from '@fortawesome/free-solid-svg-icons/faHouseFloodWater';
import { faHouseFloodWaterCircleArrowRight } from '@fortawesome/free-solid-svg-icons/faHouseFloodWaterCircleArrowRight';
import { faHouseLock } from '@fortawesome/free-solid-svg-icons/faHouseLock';
import { faHouseMedicalCircleCheck } from '@fortawesome/free-solid-svg-icons/faHouseMedicalCircleCheck';
import { faHouseMedicalCircleExclamation } from '@fortawesome/free-solid-svg-icons/faHouseMedicalCircleExclamation';
import { faHouseMedicalCircleXmark } from '@fortawesome/free-solid-svg-icons/faHouseMedicalCircleXmark';
import { faHouseTsunami } from '@fortawesome/free-solid-svg-icons/faHouseTsunami';
import { faHurricane } from '@fortawesome/free-solid-svg-icons/faHurricane';
import { faLandMineOn } from '@fortawesome/free-solid-svg-icons/faLandMineOn';
import { faLocationPinLock } from '@fortawesome/free-solid-svg-icons/faLocationPinLock';
import { faLocust } from '@fortawesome/free-solid-svg-icons/faLocust';
import { faMarsAndVenusBurst } from '@fortawesome/free-solid-svg-icons/faMarsAndVenusBurst';
import { faMound } from '@fortawesome/free-solid-svg-icons/faMound';
import { faPeopleRobbery } from '@fortawesome/free-solid-svg-icons/faPeopleRobbery';
import { faPersonBurst } from '@fortawesome/free-solid-svg-icons/faPersonBurst';
import { faPersonDressBurst } from '@fortawesome/free-solid-svg-icons/faPersonDressBurst';
import { faPersonFallingBurst } from '@fortawesome/free-solid-svg-icons/faPersonFallingBurst';
import { faPersonHarassing } from '@fortawesome/free-solid-svg-icons/faPersonHarassing';
import { faPersonMilitaryPointing } from '@fortawesome/free-solid-svg-icons/faPersonMilitaryPointing';
import { faPersonMilitaryToPerson } from '@fortawesome/free-solid-svg-icons/faPersonMilitaryToPerson';
import { faPersonThroughWindow } from '@fortawesome/free-solid-svg-icons/faPersonThroughWindow';
import { faPersonWalkingArrowLoopLeft } from '@fortawesome/free-solid-svg-icons/faPersonWalkingArrowLoopLeft';
import { faPersonWalkingArrowRight } from '@fortawesome/free-solid-svg-icons/faPersonWalkingArrowRight';
import { faPersonWalkingDashedLineArrowRight } from '@fortawesome/free-solid-svg-icons/faPersonWalkingDashedLineArrowRight';
import { faPlaneCircleCheck } from '@fortawesome/free-solid-svg-icons/faPlaneCircleCheck';
import { faPlaneCircleExclamation } from '@fortawesome/free-solid-svg-icons/faPlaneCircleExclamation';
import { faPlaneCircleXmark } from '@fortawesome/free-solid-svg-icons/faPlaneCircleXmark';
import { faPlaneLock } from '@fortawesome/free-solid-svg-icons/faPlaneLock';
import { faPlugCircleCheck } from '@fortawesome/free-solid-svg-icons/faPlugCircleCheck';
import { faPlugCircleExclamation } from '@fortawesome/free-solid-svg-icons/faPlugCircleExclamation';
import { faPlugCircleXmark } from '@fortawesome/free-solid-svg-icons/faPlugCircleXmark';
import { faRadiation } from '@fortawesome/free-solid-svg-icons/faRadiation';
import { faRoadBarrier } from '@fortawesome/free-solid-svg-icons/faRoadBarrier';
import { faRoadCircleCheck } from '@fortawesome/free-solid-svg-icons/faRoadCircleCheck';
import { faRoadCircleExclamation } from '@fortawesome/free-solid-svg-icons/faRoadCircleExclamation';
import { faRoadCircleXmark } from '@fortawesome/free-solid-svg-icons/faRoadCircleXmark';
import { faRoadLock } from '@fortawesome/free-solid-svg-icons/faRoadLock';
import { faRoadSpikes } from '@fortawesome/free-solid-svg-icons/faRoadSpikes';
import { faSackXmark } from '@fortawesome/free-solid-svg-icons/faSackXmark';
import { faSchoolCircleCheck } from '@fortawesome/free-solid-svg-icons/faSchoolCircleCheck';
import { faSchoolCircleExclamation } from '@fortawesome/free-solid-svg-icons/faSchoolCircleExclamation';
import { faSchoolCircleXmark } from '@fortawesome/free-solid-svg-icons/faSchoolCircleXmark';
import { faSchoolLock } from '@fortawesome/free-solid-svg-icons/faSchoolLock';
import { faShopLock } from '@fortawesome/free-solid-svg-icons/faShopLock';
import { faSkullCrossbones } from '@fortawesome/free-solid-svg-icons/faSkullCrossbones';
import { faSnowflake } from '@fortawesome/free-solid-svg-icons/faSnowflake';
import { faSquarePersonConfined } from '@fortawesome/free-solid-svg-icons/faSquarePersonConfined';
import { faSunPlantWilt } from '@fortawesome/free-solid-svg-icons/faSunPlantWilt';
import { faTemperatureArrowDown } from '@fortawesome/free-solid-svg-icons/faTemperatureArrowDown';
import { faTemperatureArrowUp } from '@fortawesome/free-solid-svg-icons/faTemperatureArrowUp';
import { faTornado } from '@fortawesome/free-solid-svg-icons/faTornado';
import { faTowerObservation } from '@fortawesome/free-solid-svg-icons/faTowerObservation';
import { faVolcano } from '@fortawesome/free-solid-svg-icons/faVolcano';
import { faWheatAwnCircleExclamation } from '@fortawesome/free-solid-svg-icons/faWheatAwnCircleExclamation';
import { faWind } from '@fortawesome/free-solid-svg-icons/faWind';
import { faWorm } from '@fortawesome/free-solid-svg-icons/faWorm';
import { faXmarksLines } from '@fortawesome/free-solid-svg-icons/faXmarksLines';

import type { GlyphsByGroup } from '../icon-types';

/** The OCHA families that say what has happened at a place. */
export const situationGlyphs = {
  damage: {
    'ocha-airport-affected': faPlaneCircleExclamation,
    'ocha-airport-destroyed': faPlaneCircleXmark,
    'ocha-airport-not-affected': faPlaneCircleCheck,
    'ocha-bridge-affected': faBridgeCircleExclamation,
    'ocha-bridge-destroyed': faBridgeCircleXmark,
    'ocha-bridge-not-affected': faBridgeCircleCheck,
    'ocha-building-facility-affected': faBuildingCircleExclamation,
    'ocha-building-facility-destroyed': faBuildingCircleXmark,
    'ocha-building-facility-not-affected': faBuildingCircleCheck,
    'ocha-health-facility-affected': faHouseMedicalCircleExclamation,
    'ocha-health-facility-destroyed': faHouseMedicalCircleXmark,
    'ocha-health-facility-not-affected': faHouseMedicalCircleCheck,
    'ocha-house-affected': faHouseCircleExclamation,
    'ocha-house-destroyed': faHouseCircleXmark,
    'ocha-house-not-affected': faHouseCircleCheck,
    'ocha-port-affected': faAnchorCircleExclamation,
    'ocha-port-destroyed': faAnchorCircleXmark,
    'ocha-port-not-affected': faAnchorCircleCheck,
    'ocha-power-electricity-affected': faPlugCircleExclamation,
    'ocha-power-electricity-not-affected': faPlugCircleCheck,
    'ocha-power-outage': faPlugCircleXmark,
    'ocha-road-affected': faRoadCircleExclamation,
    'ocha-road-destroyed': faRoadCircleXmark,
    'ocha-road-not-affected': faRoadCircleCheck,
    'ocha-school-affected': faSchoolCircleExclamation,
    'ocha-school-destroyed': faSchoolCircleXmark,
    'ocha-school-not-affected': faSchoolCircleCheck,
  },
  physicalBarriers: {
    'ocha-border-crossing': faArrowDownUpAcrossLine,
    'ocha-checkpoint': faPersonMilitaryPointing,
    'ocha-earthmound': faMound,
    'ocha-observation-tower': faTowerObservation,
    'ocha-physical-closure': faXmarksLines,
    'ocha-road-barrier': faRoadBarrier,
    'ocha-roadblock': faRoadSpikes,
  },
  disasters: {
    'ocha-cold-wave': faTemperatureArrowDown,
    'ocha-conflict': faBurst,
    'ocha-cyclone': faHurricane,
    'ocha-drought': faSunPlantWilt,
    'ocha-earthquake': faHouseChimneyCrack,
    'ocha-epidemic': faBiohazard,
    'ocha-famine': faWheatAwnCircleExclamation,
    'ocha-fire': faFireFlameCurved,
    'ocha-flash-flood': faHouseFloodWaterCircleArrowRight,
    'ocha-flood': faHouseFloodWater,
    'ocha-heatwave': faTemperatureArrowUp,
    'ocha-heavy-rain': faCloudShowersHeavy,
    'ocha-insect-infestation': faBugs,
    'ocha-internally-displaced': faPersonWalkingArrowRight,
    'ocha-landslide-mudslide': faHillRockslide,
    'ocha-locust-infestation': faLocust,
    'ocha-population-return': faPersonWalkingArrowLoopLeft,
    'ocha-poverty': faSackXmark,
    'ocha-refugee': faPersonWalkingDashedLineArrowRight,
    'ocha-snow-avalanche': faHillAvalanche,
    'ocha-snowfall': faSnowflake,
    'ocha-storm': faCloudBolt,
    'ocha-storm-surge': faCloudShowersWater,
    'ocha-technological-disaster': faRadiation,
    'ocha-tornado': faTornado,
    'ocha-tsunami': faHouseTsunami,
    'ocha-violent-wind': faWind,
    'ocha-volcano': faVolcano,
    'ocha-worm-infestation': faWorm,
  },
  security: {
    'ocha-abduction-kidnapping': faHandsBound,
    'ocha-arrest-detention': faHandcuffs,
    'ocha-assault': faPersonBurst,
    'ocha-attack': faExplosion,
    'ocha-carjacking': faCarOn,
    'ocha-confined': faSquarePersonConfined,
    'ocha-dangerous-area': faSkullCrossbones,
    'ocha-forced-entry': faPersonThroughWindow,
    'ocha-forced-recruitment': faPersonMilitaryToPerson,
    'ocha-gender-based-violence': faPersonDressBurst,
    'ocha-harassment-intimidation': faPersonHarassing,
    'ocha-house-burned': faHouseFire,
    'ocha-mine': faLandMineOn,
    'ocha-murder': faPersonFallingBurst,
    'ocha-robbery': faPeopleRobbery,
    'ocha-sexual-violence': faMarsAndVenusBurst,
  },
  lockdown: {
    'ocha-airport-closed': faPlaneLock,
    'ocha-border-closed': faArrowDownUpLock,
    'ocha-bridge-closed': faBridgeLock,
    'ocha-building-closed': faBuildingLock,
    'ocha-house-lockdown': faHouseLock,
    'ocha-location-lockdown': faLocationPinLock,
    'ocha-market-closed': faShopLock,
    'ocha-port-closed': faAnchorLock,
    'ocha-road-closed': faRoadLock,
    'ocha-school-closed': faSchoolLock,
  },
} satisfies GlyphsByGroup;
