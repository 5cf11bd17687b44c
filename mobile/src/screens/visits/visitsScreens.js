import {AdminVisitsScreen} from './AdminVisitsScreen.js';
import {BookingLinkScreen} from './BookingLinkScreen.js';
import {BookVisitScreen} from './BookVisitScreen.js';
import {GovIdScreen} from './GovIdScreen.js';
import {HostedVisitDetailScreen} from './HostedVisitDetailScreen.js';
import {HostedVisitsScreen} from './HostedVisitsScreen.js';
import {IdReviewScreen} from './IdReviewScreen.js';
import {VisitCardScreen} from './VisitCardScreen.js';
import {VisitDetailScreen} from './VisitDetailScreen.js';
import {VisitorProfileFormScreen} from './VisitorProfileFormScreen.js';
import {VisitorProfileScreen} from './VisitorProfileScreen.js';
import {VisitsScreen} from './VisitsScreen.js';

export const visitsScreens = [
  {name: 'Visits', component: VisitsScreen, audiences: ['visitor'], path: 'visits'},
  {name: 'VisitorProfile', component: VisitorProfileScreen, audiences: ['visitor']},
  {
    name: 'VisitorProfileForm',
    component: VisitorProfileFormScreen,
    audiences: ['onboarding', 'visitor'],
  },
  {name: 'GovId', component: GovIdScreen, audiences: ['visitor']},
  {
    name: 'BookingLink',
    component: BookingLinkScreen,
    audiences: ['onboarding', 'visitor'],
    path: 'visit/:code',
  },
  {name: 'BookVisit', component: BookVisitScreen, audiences: ['visitor']},
  {name: 'VisitDetail', component: VisitDetailScreen, audiences: ['visitor'], path: 'visits/:id'},
  {
    name: 'VisitCard',
    component: VisitCardScreen,
    audiences: ['visitor'],
    path: 'visits/:id/card',
    options: {animation: 'slide_from_bottom'},
  },
  {name: 'HostedVisits', component: HostedVisitsScreen, audiences: ['employee'], path: 'visitors'},
  {
    name: 'HostedVisitDetail',
    component: HostedVisitDetailScreen,
    audiences: ['employee'],
    path: 'visitors/:id',
  },
  {name: 'AdminVisits', component: AdminVisitsScreen, audiences: ['admin']},
  {name: 'IdReview', component: IdReviewScreen, audiences: ['admin']},
];
