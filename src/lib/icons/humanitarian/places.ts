import { faAnchor } from '@fortawesome/free-solid-svg-icons/faAnchor';
import { faArrowRightToCity } from '@fortawesome/free-solid-svg-icons/faArrowRightToCity';
import { faArrowsToCircle } from '@fortawesome/free-solid-svg-icons/faArrowsToCircle';
import { faBridge } from '@fortawesome/free-solid-svg-icons/faBridge';
import { faBuilding } from '@fortawesome/free-solid-svg-icons/faBuilding';
import { faBuildingCircleArrowRight } from '@fortawesome/free-solid-svg-icons/faBuildingCircleArrowRight';
import { faBuildingColumns } from '@fortawesome/free-solid-svg-icons/faBuildingColumns';
import { faBuildingFlag } from '@fortawesome/free-solid-svg-icons/faBuildingFlag';
import { faBuildingNgo } from '@fortawesome/free-solid-svg-icons/faBuildingNgo';
import { faBuildingShield } from '@fortawesome/free-solid-svg-icons/faBuildingShield';
import { faBuildingUn } from '@fortawesome/free-solid-svg-icons/faBuildingUn';
import { faBuildingUser } from '@fortawesome/free-solid-svg-icons/faBuildingUser';
import { faBuildingWheat } from '@fortawesome/free-solid-svg-icons/faBuildingWheat';
import { faBus } from '@fortawesome/free-solid-svg-icons/faBus';
import { faCar } from '@fortawesome/free-solid-svg-icons/faCar';
import { faCarTunnel } from '@fortawesome/free-solid-svg-icons/faCarTunnel';
import { faChurch } from '@fortawesome/free-solid-svg-icons/faChurch';
import { faComputer } from '@fortawesome/free-solid-svg-icons/faComputer';
import { faCow } from '@fortawesome/free-solid-svg-icons/faCow';
import { faFerry } from '@fortawesome/free-solid-svg-icons/faFerry';
import { faGasPump } from '@fortawesome/free-solid-svg-icons/faGasPump';
import { faGopuram } from '@fortawesome/free-solid-svg-icons/faGopuram';
import { faHeadset } from '@fortawesome/free-solid-svg-icons/faHeadset';
import { faHelicopter } from '@fortawesome/free-solid-svg-icons/faHelicopter';
import { faHelicopterSymbol } from '@fortawesome/free-solid-svg-icons/faHelicopterSymbol';
import { faHospital } from '@fortawesome/free-solid-svg-icons/faHospital';
import { faHotel } from '@fortawesome/free-solid-svg-icons/faHotel';
import { faHouseChimney } from '@fortawesome/free-solid-svg-icons/faHouseChimney';
import { faHouseChimneyMedical } from '@fortawesome/free-solid-svg-icons/faHouseChimneyMedical';
import { faHouseMedical } from '@fortawesome/free-solid-svg-icons/faHouseMedical';
import { faHouseMedicalFlag } from '@fortawesome/free-solid-svg-icons/faHouseMedicalFlag';
import { faIdCard } from '@fortawesome/free-solid-svg-icons/faIdCard';
import { faJetFighterUp } from '@fortawesome/free-solid-svg-icons/faJetFighterUp';
import { faLandmarkDome } from '@fortawesome/free-solid-svg-icons/faLandmarkDome';
import { faLaptop } from '@fortawesome/free-solid-svg-icons/faLaptop';
import { faMobileRetro } from '@fortawesome/free-solid-svg-icons/faMobileRetro';
import { faMobileScreen } from '@fortawesome/free-solid-svg-icons/faMobileScreen';
import { faMoneyBillTransfer } from '@fortawesome/free-solid-svg-icons/faMoneyBillTransfer';
import { faMoneyBillWheat } from '@fortawesome/free-solid-svg-icons/faMoneyBillWheat';
import { faMosque } from '@fortawesome/free-solid-svg-icons/faMosque';
import { faMountainCity } from '@fortawesome/free-solid-svg-icons/faMountainCity';
import { faMountainSun } from '@fortawesome/free-solid-svg-icons/faMountainSun';
import { faOilWell } from '@fortawesome/free-solid-svg-icons/faOilWell';
import { faPersonArrowUpFromLine } from '@fortawesome/free-solid-svg-icons/faPersonArrowUpFromLine';
import { faPersonDigging } from '@fortawesome/free-solid-svg-icons/faPersonDigging';
import { faPlaneUp } from '@fortawesome/free-solid-svg-icons/faPlaneUp';
import { faPlug } from '@fortawesome/free-solid-svg-icons/faPlug';
import { faRadio } from '@fortawesome/free-solid-svg-icons/faRadio';
import { faRoad } from '@fortawesome/free-solid-svg-icons/faRoad';
import { faRoadBridge } from '@fortawesome/free-solid-svg-icons/faRoadBridge';
import { faSailboat } from '@fortawesome/free-solid-svg-icons/faSailboat';
import { faSatelliteDish } from '@fortawesome/free-solid-svg-icons/faSatelliteDish';
import { faSchool } from '@fortawesome/free-solid-svg-icons/faSchool';
import { faShip } from '@fortawesome/free-solid-svg-icons/faShip';
import { faShop } from '@fortawesome/free-solid-svg-icons/faShop';
import { faTentArrowDownToLine } from '@fortawesome/free-solid-svg-icons/faTentArrowDownToLine';
import { faTentArrowLeftRight } from '@fortawesome/free-solid-svg-icons/faTentArrowLeftRight';
import { faTentArrowsDown } from '@fortawesome/free-solid-svg-icons/faTentArrowsDown';
import { faTentArrowTurnLeft } from '@fortawesome/free-solid-svg-icons/faTentArrowTurnLeft';
import { faTents } from '@fortawesome/free-solid-svg-icons/faTents';
import { faTowerCell } from '@fortawesome/free-solid-svg-icons/faTowerCell';
import { faTrainSubway } from '@fortawesome/free-solid-svg-icons/faTrainSubway';
import { faTreeCity } from '@fortawesome/free-solid-svg-icons/faTreeCity';
import { faTrowelBricks } from '@fortawesome/free-solid-svg-icons/faTrowelBricks';
import { faTruck } from '@fortawesome/free-solid-svg-icons/faTruck';
import { faTruckFieldUn } from '@fortawesome/free-solid-svg-icons/faTruckFieldUn';
import { faTruckMedical } from '@fortawesome/free-solid-svg-icons/faTruckMedical';
import { faVihara } from '@fortawesome/free-solid-svg-icons/faVihara';
import { faWalkieTalkie } from '@fortawesome/free-solid-svg-icons/faWalkieTalkie';
import { faWifi } from '@fortawesome/free-solid-svg-icons/faWifi';

import type { GlyphsByGroup } from '../icon-types';

/** The OCHA families of places, vehicles and equipment. */
export const placesGlyphs = {
  logistics: {
    'ocha-airport': faPlaneUp,
    'ocha-airport-military': faJetFighterUp,
    'ocha-boat': faSailboat,
    'ocha-bridge': faBridge,
    'ocha-bus': faBus,
    'ocha-car': faCar,
    'ocha-ferry': faFerry,
    'ocha-gas-station': faGasPump,
    'ocha-helicopter': faHelicopter,
    'ocha-helipad': faHelicopterSymbol,
    'ocha-port': faAnchor,
    'ocha-road': faRoad,
    'ocha-ship': faShip,
    'ocha-train': faTrainSubway,
    'ocha-truck': faTruck,
    'ocha-tunnel': faCarTunnel,
    'ocha-un-vehicle': faTruckFieldUn,
  },
  infrastructure: {
    'ocha-assembly-point': faArrowsToCircle,
    'ocha-buddhist-temple': faVihara,
    'ocha-building': faBuilding,
    'ocha-church': faChurch,
    'ocha-clinic': faHouseChimneyMedical,
    'ocha-community-building': faBuildingUser,
    'ocha-diplomatic-mission': faBuildingFlag,
    'ocha-distribution-site': faBuildingCircleArrowRight,
    'ocha-food-warehouse': faBuildingWheat,
    'ocha-government-office': faLandmarkDome,
    'ocha-health-facility': faHouseMedical,
    'ocha-health-post': faHouseMedicalFlag,
    'ocha-hindu-temple': faGopuram,
    'ocha-hospital': faHospital,
    'ocha-hotel': faHotel,
    'ocha-house': faHouseChimney,
    'ocha-infrastructure': faRoadBridge,
    'ocha-market': faShop,
    'ocha-mobile-clinic': faTruckMedical,
    'ocha-mosque': faMosque,
    'ocha-ngo-office': faBuildingNgo,
    'ocha-oil-facility': faOilWell,
    'ocha-police-station': faBuildingShield,
    'ocha-power-electricity': faPlug,
    'ocha-school': faSchool,
    'ocha-un-compound-office': faBuildingUn,
    'ocha-university': faBuildingColumns,
  },
  camp: {
    'ocha-idp-refugee-camp': faTents,
    'ocha-permanent-camp': faTentArrowDownToLine,
    'ocha-registration': faIdCard,
    'ocha-spontaneous-site': faTentArrowsDown,
    'ocha-temporary-camp': faTentArrowTurnLeft,
    'ocha-transition-site': faTentArrowLeftRight,
  },
  telecommunications: {
    'ocha-cell-tower': faTowerCell,
    'ocha-computer': faComputer,
    'ocha-internet': faWifi,
    'ocha-laptop': faLaptop,
    'ocha-mobile-phone': faMobileRetro,
    'ocha-radio': faRadio,
    'ocha-remote-support': faHeadset,
    'ocha-satellite-dish': faSatelliteDish,
    'ocha-smartphone': faMobileScreen,
    'ocha-walkie-talkie': faWalkieTalkie,
  },
  development: {
    'ocha-debris-management': faPersonDigging,
    'ocha-livelihood': faMoneyBillWheat,
    'ocha-livestock': faCow,
    'ocha-population-growth': faPersonArrowUpFromLine,
    'ocha-reconstruction': faTrowelBricks,
    'ocha-rural': faMountainSun,
    'ocha-rural-exodus': faArrowRightToCity,
    'ocha-trade-and-market': faMoneyBillTransfer,
    'ocha-urban': faTreeCity,
    'ocha-urban-rural': faMountainCity,
  },
} satisfies GlyphsByGroup;
