import { faArrowsToDot } from '@fortawesome/free-solid-svg-icons/faArrowsToDot';
import { faArrowsUpToLine } from '@fortawesome/free-solid-svg-icons/faArrowsUpToLine';
import { faArrowUpFromGroundWater } from '@fortawesome/free-solid-svg-icons/faArrowUpFromGroundWater';
import { faArrowUpFromWaterPump } from '@fortawesome/free-solid-svg-icons/faArrowUpFromWaterPump';
import { faBaby } from '@fortawesome/free-solid-svg-icons/faBaby';
import { faBacterium } from '@fortawesome/free-solid-svg-icons/faBacterium';
import { faBed } from '@fortawesome/free-solid-svg-icons/faBed';
import { faBookBookmark } from '@fortawesome/free-solid-svg-icons/faBookBookmark';
import { faBoreHole } from '@fortawesome/free-solid-svg-icons/faBoreHole';
import { faBottleDroplet } from '@fortawesome/free-solid-svg-icons/faBottleDroplet';
import { faBottleWater } from '@fortawesome/free-solid-svg-icons/faBottleWater';
import { faBowlFood } from '@fortawesome/free-solid-svg-icons/faBowlFood';
import { faBowlRice } from '@fortawesome/free-solid-svg-icons/faBowlRice';
import { faBoxesPacking } from '@fortawesome/free-solid-svg-icons/faBoxesPacking';
import { faBucket } from '@fortawesome/free-solid-svg-icons/faBucket';
import { faChildCombatant } from '@fortawesome/free-solid-svg-icons/faChildCombatant';
import { faChildren } from '@fortawesome/free-solid-svg-icons/faChildren';
import { faCircleNodes } from '@fortawesome/free-solid-svg-icons/faCircleNodes';
import { faCubesStacked } from '@fortawesome/free-solid-svg-icons/faCubesStacked';
import { faDroplet } from '@fortawesome/free-solid-svg-icons/faDroplet';
import { faFaucetDrip } from '@fortawesome/free-solid-svg-icons/faFaucetDrip';
import { faFireBurner } from '@fortawesome/free-solid-svg-icons/faFireBurner';
import { faFishFins } from '@fortawesome/free-solid-svg-icons/faFishFins';
import { faGlassWater } from '@fortawesome/free-solid-svg-icons/faGlassWater';
import { faGlassWaterDroplet } from '@fortawesome/free-solid-svg-icons/faGlassWaterDroplet';
import { faHandsBubbles } from '@fortawesome/free-solid-svg-icons/faHandsBubbles';
import { faHandsHoldingChild } from '@fortawesome/free-solid-svg-icons/faHandsHoldingChild';
import { faHandsHoldingCircle } from '@fortawesome/free-solid-svg-icons/faHandsHoldingCircle';
import { faHelmetUn } from '@fortawesome/free-solid-svg-icons/faHelmetUn';
import { faJar } from '@fortawesome/free-solid-svg-icons/faJar';
import { faJarWheat } from '@fortawesome/free-solid-svg-icons/faJarWheat';
import { faJugDetergent } from '@fortawesome/free-solid-svg-icons/faJugDetergent';
import { faKitchenSet } from '@fortawesome/free-solid-svg-icons/faKitchenSet';
import { faLifeRing } from '@fortawesome/free-solid-svg-icons/faLifeRing';
import { faLungs } from '@fortawesome/free-solid-svg-icons/faLungs';
import { faMaskFace } from '@fortawesome/free-solid-svg-icons/faMaskFace';
import { faMaskVentilator } from '@fortawesome/free-solid-svg-icons/faMaskVentilator';
import { faMattressPillow } from '@fortawesome/free-solid-svg-icons/faMattressPillow';
import { faMicroscope } from '@fortawesome/free-solid-svg-icons/faMicroscope';
import { faMosquitoNet } from '@fortawesome/free-solid-svg-icons/faMosquitoNet';
import { faPeopleArrows } from '@fortawesome/free-solid-svg-icons/faPeopleArrows';
import { faPeopleGroup } from '@fortawesome/free-solid-svg-icons/faPeopleGroup';
import { faPeopleRoof } from '@fortawesome/free-solid-svg-icons/faPeopleRoof';
import { faPerson } from '@fortawesome/free-solid-svg-icons/faPerson';
import { faPersonBreastfeeding } from '@fortawesome/free-solid-svg-icons/faPersonBreastfeeding';
import { faPersonCane } from '@fortawesome/free-solid-svg-icons/faPersonCane';
import { faPersonCircleCheck } from '@fortawesome/free-solid-svg-icons/faPersonCircleCheck';
import { faPersonCircleExclamation } from '@fortawesome/free-solid-svg-icons/faPersonCircleExclamation';
import { faPersonCircleQuestion } from '@fortawesome/free-solid-svg-icons/faPersonCircleQuestion';
import { faPersonCircleXmark } from '@fortawesome/free-solid-svg-icons/faPersonCircleXmark';
import { faPersonDrowning } from '@fortawesome/free-solid-svg-icons/faPersonDrowning';
import { faPersonMilitaryRifle } from '@fortawesome/free-solid-svg-icons/faPersonMilitaryRifle';
import { faPersonPregnant } from '@fortawesome/free-solid-svg-icons/faPersonPregnant';
import { faPersonRifle } from '@fortawesome/free-solid-svg-icons/faPersonRifle';
import { faPersonShelter } from '@fortawesome/free-solid-svg-icons/faPersonShelter';
import { faPersonWalkingLuggage } from '@fortawesome/free-solid-svg-icons/faPersonWalkingLuggage';
import { faPills } from '@fortawesome/free-solid-svg-icons/faPills';
import { faPlateWheat } from '@fortawesome/free-solid-svg-icons/faPlateWheat';
import { faPumpSoap } from '@fortawesome/free-solid-svg-icons/faPumpSoap';
import { faRug } from '@fortawesome/free-solid-svg-icons/faRug';
import { faScaleBalanced } from '@fortawesome/free-solid-svg-icons/faScaleBalanced';
import { faSeedling } from '@fortawesome/free-solid-svg-icons/faSeedling';
import { faSheetPlastic } from '@fortawesome/free-solid-svg-icons/faSheetPlastic';
import { faShieldHeart } from '@fortawesome/free-solid-svg-icons/faShieldHeart';
import { faShirt } from '@fortawesome/free-solid-svg-icons/faShirt';
import { faShower } from '@fortawesome/free-solid-svg-icons/faShower';
import { faSoap } from '@fortawesome/free-solid-svg-icons/faSoap';
import { faSquareNfi } from '@fortawesome/free-solid-svg-icons/faSquareNfi';
import { faSquareVirus } from '@fortawesome/free-solid-svg-icons/faSquareVirus';
import { faStaffSnake } from '@fortawesome/free-solid-svg-icons/faStaffSnake';
import { faStethoscope } from '@fortawesome/free-solid-svg-icons/faStethoscope';
import { faSuitcaseMedical } from '@fortawesome/free-solid-svg-icons/faSuitcaseMedical';
import { faSyringe } from '@fortawesome/free-solid-svg-icons/faSyringe';
import { faTarp } from '@fortawesome/free-solid-svg-icons/faTarp';
import { faTent } from '@fortawesome/free-solid-svg-icons/faTent';
import { faToilet } from '@fortawesome/free-solid-svg-icons/faToilet';
import { faToiletPortable } from '@fortawesome/free-solid-svg-icons/faToiletPortable';
import { faToiletsPortable } from '@fortawesome/free-solid-svg-icons/faToiletsPortable';
import { faTowerBroadcast } from '@fortawesome/free-solid-svg-icons/faTowerBroadcast';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { faTruckDroplet } from '@fortawesome/free-solid-svg-icons/faTruckDroplet';
import { faTruckPlane } from '@fortawesome/free-solid-svg-icons/faTruckPlane';
import { faUserDoctor } from '@fortawesome/free-solid-svg-icons/faUserDoctor';
import { faUserInjured } from '@fortawesome/free-solid-svg-icons/faUserInjured';
import { faUsersBetweenLines } from '@fortawesome/free-solid-svg-icons/faUsersBetweenLines';
import { faUsersLine } from '@fortawesome/free-solid-svg-icons/faUsersLine';
import { faUsersRays } from '@fortawesome/free-solid-svg-icons/faUsersRays';
import { faUsersRectangle } from '@fortawesome/free-solid-svg-icons/faUsersRectangle';
import { faUsersViewfinder } from '@fortawesome/free-solid-svg-icons/faUsersViewfinder';
import { faVialVirus } from '@fortawesome/free-solid-svg-icons/faVialVirus';
import { faVirus } from '@fortawesome/free-solid-svg-icons/faVirus';
import { faVirusCovid } from '@fortawesome/free-solid-svg-icons/faVirusCovid';
import { faWheatAwn } from '@fortawesome/free-solid-svg-icons/faWheatAwn';
import { faWheelchairMove } from '@fortawesome/free-solid-svg-icons/faWheelchairMove';

import type { GlyphsByGroup } from '../icon-types';

/** The OCHA families of people and of the aid that they receive. */
export const reliefGlyphs = {
  population: {
    'ocha-affected-population': faPeopleGroup,
    'ocha-child-combatant': faChildCombatant,
    'ocha-children': faChildren,
    'ocha-dead': faPersonCircleXmark,
    'ocha-drowned': faPersonDrowning,
    'ocha-elderly': faPersonCane,
    'ocha-infant': faBaby,
    'ocha-injured': faUserInjured,
    'ocha-missing': faPersonCircleQuestion,
    'ocha-national-army': faPersonMilitaryRifle,
    'ocha-peacekeeping-force': faHelmetUn,
    'ocha-people-affected': faUsersRays,
    'ocha-people-covered': faUsersBetweenLines,
    'ocha-people-in-need': faUsersLine,
    'ocha-people-reached': faUsersRectangle,
    'ocha-people-targeted': faUsersViewfinder,
    'ocha-people-with-physical-impairments': faWheelchairMove,
    'ocha-person': faPerson,
    'ocha-pregnant': faPersonPregnant,
    'ocha-rebel': faPersonRifle,
    'ocha-resettlement': faPersonWalkingLuggage,
  },
  health: {
    'ocha-bacteria': faBacterium,
    'ocha-covid-19': faVirusCovid,
    'ocha-doctor': faStethoscope,
    'ocha-handwashing': faHandsBubbles,
    'ocha-health-worker': faUserDoctor,
    'ocha-hospital-bed': faBed,
    'ocha-infected': faPersonCircleExclamation,
    'ocha-infection-control': faSquareVirus,
    'ocha-laboratory': faMicroscope,
    'ocha-life-saving': faLifeRing,
    'ocha-mask': faMaskFace,
    'ocha-not-infected': faPersonCircleCheck,
    'ocha-physical-distancing': faPeopleArrows,
    'ocha-respiratory': faLungs,
    'ocha-sanitizer': faPumpSoap,
    'ocha-testing': faVialVirus,
    'ocha-ventilator': faMaskVentilator,
    'ocha-virus': faVirus,
  },
  waterSanitation: {
    'ocha-borehole': faBoreHole,
    'ocha-communal-latrine': faToiletsPortable,
    'ocha-latrine-cabin': faToiletPortable,
    'ocha-potable-water': faGlassWater,
    'ocha-potable-water-source': faGlassWaterDroplet,
    'ocha-shower': faShower,
    'ocha-solid-waste': faTrashCan,
    'ocha-spring-water': faArrowUpFromGroundWater,
    'ocha-submersible-pump': faArrowUpFromWaterPump,
    'ocha-toilet': faToilet,
    'ocha-water-source': faDroplet,
    'ocha-water-trucking': faTruckDroplet,
  },
  reliefItems: {
    'ocha-blanket': faRug,
    'ocha-bottled-water': faBottleWater,
    'ocha-bucket': faBucket,
    'ocha-clothing': faShirt,
    'ocha-detergent': faJugDetergent,
    'ocha-flour': faJarWheat,
    'ocha-food': faBowlFood,
    'ocha-kitchen-set': faKitchenSet,
    'ocha-mattress': faMattressPillow,
    'ocha-medical-supply': faSuitcaseMedical,
    'ocha-medicine': faPills,
    'ocha-mosquito-net': faMosquitoNet,
    'ocha-non-food-items': faSquareNfi,
    'ocha-oil': faBottleDroplet,
    'ocha-plastic-sheeting': faSheetPlastic,
    'ocha-relief-goods': faBoxesPacking,
    'ocha-rice': faBowlRice,
    'ocha-salt': faJar,
    'ocha-soap': faSoap,
    'ocha-stove': faFireBurner,
    'ocha-sugar': faCubesStacked,
    'ocha-tarpaulin': faTarp,
    'ocha-tent': faTent,
    'ocha-vaccine': faSyringe,
  },
  clusters: {
    'ocha-camp-coordination-and-camp-management': faPeopleRoof,
    'ocha-early-recovery': faArrowsUpToLine,
    'ocha-education': faBookBookmark,
    'ocha-emergency-telecommunications': faTowerBroadcast,
    'ocha-food-security': faPlateWheat,
    'ocha-health': faStaffSnake,
    'ocha-logistics': faTruckPlane,
    'ocha-nutrition': faPersonBreastfeeding,
    'ocha-protection': faHandsHoldingCircle,
    'ocha-shelter': faPersonShelter,
    'ocha-water-sanitation-and-hygiene': faFaucetDrip,
  },
  otherSectors: {
    'ocha-agriculture': faWheatAwn,
    'ocha-child-protection': faHandsHoldingChild,
    'ocha-coordination': faArrowsToDot,
    'ocha-environment': faSeedling,
    'ocha-fishery': faFishFins,
    'ocha-multi-cluster-sector': faCircleNodes,
    'ocha-rule-of-law-and-justice': faScaleBalanced,
    'ocha-safety-and-security': faShieldHeart,
  },
} satisfies GlyphsByGroup;
