import type { Target } from '../../model/target';
import { createPreloadedSource } from './preloaded-source';

/** Searches in the user's map app, or in the browser without one. */
function searchMap(query: string): Target {
  const encodedQuery = encodeURIComponent(query);
  const url = `https://www.google.com/maps/search/?api=1&query=${encodedQuery}`;
  return {
    type: 'fallback',
    targets: [
      { type: 'deeplink', url: `geo:0,0?q=${encodedQuery}` },
      { type: 'url', url },
    ],
  };
}

// prettier-ignore
export const localSearchSource = createPreloadedSource('local_search', {
  restaurants: ['utensils', 'orange', searchMap('restaurants')],
  coffee: ['coffee', 'amber', searchMap('coffee shops')],
  pizza: ['pizza', 'red', searchMap('pizza')],
  fastFood: ['utensils', 'red', searchMap('fast food')],
  takeout: ['shopping-bag', 'orange', searchMap('takeout')],
  bakeries: ['store', 'amber', searchMap('bakeries')],
  bars: ['beer', 'amber', searchMap('bars')],
  iceCream: ['store', 'pink', searchMap('ice cream')],
  groceries: ['shopping-cart', 'green', searchMap('grocery stores')],
  convenience: ['store', 'teal', searchMap('convenience stores')],
  liquor: ['beer', 'violet', searchMap('liquor stores')],
  malls: ['shopping-bag', 'pink', searchMap('shopping malls')],
  clothing: ['shirt', 'violet', searchMap('clothing stores')],
  electronics: ['smartphone', 'blue', searchMap('electronics stores')],
  hardware: ['wrench', 'orange', searchMap('hardware stores')],
  bookstores: ['book-open', 'amber', searchMap('bookstores')],
  florists: ['gift', 'pink', searchMap('florists')],
  petStores: ['paw-print', 'orange', searchMap('pet stores')],
  gas: ['fuel', 'red', searchMap('gas stations')],
  evCharging: ['plug', 'green', searchMap('ev charging stations')],
  parking: ['square-parking', 'blue', searchMap('parking')],
  carWash: ['car', 'teal', searchMap('car washes')],
  carRepair: ['wrench', 'gray', searchMap('car repair')],
  carRental: ['car', 'blue', searchMap('car rental')],
  trains: ['train-front', 'violet', searchMap('train stations')],
  buses: ['bus', 'teal', searchMap('bus stops')],
  hotels: ['bed', 'violet', searchMap('hotels')],
  atms: ['banknote', 'green', searchMap('atms')],
  banks: ['landmark', 'blue', searchMap('banks')],
  postOffices: ['package', 'amber', searchMap('post offices')],
  pharmacies: ['pill', 'green', searchMap('pharmacies')],
  hospitals: ['hospital', 'red', searchMap('hospitals')],
  doctors: ['hospital', 'blue', searchMap('doctors')],
  dentists: ['hospital', 'teal', searchMap('dentists')],
  vets: ['paw-print', 'green', searchMap('veterinarians')],
  gyms: ['dumbbell', 'orange', searchMap('gyms')],
  hairSalons: ['scissors', 'pink', searchMap('hair salons')],
  laundromats: ['shirt', 'blue', searchMap('laundromats')],
  parks: ['trees', 'green', searchMap('parks')],
  cinemas: ['film', 'red', searchMap('movie theaters')],
  museums: ['landmark', 'violet', searchMap('museums')],
  libraries: ['book-open', 'teal', searchMap('libraries')],
});
