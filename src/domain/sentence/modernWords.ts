/** What people mention today that the word list lacks, and that would otherwise pass for a name. */
import { setOf } from './grammarWords';

export const MODERN_WORDS = setOf(`
  app apps blog blogs cafe crossfit gluten hoodie karaoke meetup online padel pickleball podcast podcasts salsa
  startup startups sushi tech triathlon triathlons uni website websites gonna wanna gotta kinda sorta dunno
  anime cosplay esports gamer gaming vlog selfie sudoku origami bonsai ceramics crochet macrame improv
  standup parkrun ultras bouldering zumba taekwondo jiu jitsu jujitsu aikido capoeira kickboxing futsal netball
  lacrosse maths skateboard snowboard kitesurfing paddleboarding birder birding birdwatching beekeeping woodworking reiki ukulele
  techno ramen kombucha sourdough kimchi matcha espresso latte falafel hummus gelato keto
  coeliac celiac crypto fintech biotech edtech blockchain coding devops frontend backend ecommerce admin comms
  ops payroll logistics biochem neuroscience postdoc undergrad postgrad daycare preschool playgroup expat
  cockapoo labradoodle whippet corgi campervan narrowboat airsoft dreads mid`);

/** Places, firms and short forms. Those that people are often named after, such as London, are left out. */
export const WELL_KNOWN = setOf(`
  afghanistan africa argentina australia austria bangladesh belgium bolivia bulgaria cambodia canada chile
  colombia croatia cyprus denmark ecuador egypt eritrea estonia ethiopia europe finland germany ghana greece
  guatemala hungary iceland indonesia iran iraq italy japan korea latvia lebanon lithuania malaysia mexico
  morocco nepal netherlands nigeria norway pakistan peru philippines portugal romania russia scotland senegal
  serbia singapore slovakia somalia spain sweden switzerland syria taiwan tanzania thailand tunisia uganda
  ukraine uruguay venezuela vietnam zimbabwe uk usa
  accra amsterdam athens atlanta auckland bangalore bangkok barcelona beijing beirut belfast birmingham bogota
  brighton brisbane brussels budapest california cambridge cardiff chennai chicago copenhagen delhi detroit dubai
  dublin edinburgh florida frankfurt glasgow hawaii helsinki istanbul jakarta johannesburg karachi leeds lisbon
  liverpool manchester melbourne miami michigan montreal moscow mumbai munich nairobi nashville newcastle
  nottingham nyc ohio oregon oslo oxford philadelphia philly portland prague rome seattle seoul shanghai
  stockholm texas tokyo toronto vancouver warsaw yorkshire zurich
  accenture airbnb aldi arsenal barclays bbc costco deliveroo deloitte ebay etsy facebook google harvard hsbc ibm
  ikea instagram kpmg lidl linkedin lyft microsoft nasa netflix nhs nvidia paypal pwc salesforce samsung shopify
  spotify starbucks tesco tiktok toyota twitter uber walmart whatsapp youtube
  hr ux ui qa vp vc ceo cfo cto mba icu pta diy mma bjj dnd tv`);
