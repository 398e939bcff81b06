import { BRAND_ICONS } from '../model/brand-icons.gen';
import type { ProviderDefinition } from './provider';

/** The default provider until the user chooses another. It needs no app. */
export const WEB_SEARCH_ID = 'google';

// prettier-ignore
/**
 * The bundled providers, in their default order. A keyword is no common word
 * or first name, because a scoped query takes Enter from the local results.
 */
export const PROVIDER_CATALOG: readonly ProviderDefinition[] = [
  { id: WEB_SEARCH_ID, name: 'Google', keywords: ['g'], packageName: 'com.google.android.googlequicksearchbox', urlTemplate: 'https://www.google.com/search?q={q}', launchMode: 'search_intent', category: 'web', icon: BRAND_ICONS.google },
  { id: 'youtube', name: 'YouTube', keywords: ['yt'], packageName: 'com.google.android.youtube', urlTemplate: 'https://www.youtube.com/results?search_query={q}', category: 'video', icon: BRAND_ICONS.youtube },
  { id: 'spotify', name: 'Spotify', keywords: ['sp'], packageName: 'com.spotify.music', urlTemplate: 'https://open.spotify.com/search/{q}', appUrlTemplate: 'spotify:search:{q}', icon: BRAND_ICONS.spotify },
  { id: 'google-maps', name: 'Maps', keywords: ['gm'], packageName: 'com.google.android.apps.maps', urlTemplate: 'https://www.google.com/maps/search/?api=1&query={q}', appUrlTemplate: 'geo:0,0?q={q}', icon: BRAND_ICONS.googlemaps },
  { id: 'reddit', name: 'Reddit', keywords: ['rd'], packageName: 'com.reddit.frontpage', urlTemplate: 'https://www.reddit.com/search/?q={q}', icon: BRAND_ICONS.reddit },
  { id: 'wikipedia', name: 'Wikipedia', keywords: ['wiki'], packageName: 'org.wikipedia', urlTemplate: 'https://en.wikipedia.org/w/index.php?search={q}', launchMode: 'shared_text', icon: BRAND_ICONS.wikipedia },
  { id: 'play-store', name: 'Play Store', keywords: ['ps'], packageName: 'com.android.vending', urlTemplate: 'https://play.google.com/store/search?q={q}&c=apps' },
  { id: 'amazon', name: 'Amazon', keywords: ['amz'], packageName: 'com.amazon.mShop.android.shopping', urlTemplate: 'https://www.amazon.com/s?k={q}' },
  { id: 'youtube-music', name: 'YouTube Music', keywords: ['ytm'], packageName: 'com.google.android.apps.youtube.music', urlTemplate: 'https://music.youtube.com/search?q={q}', category: 'video' },
  { id: 'google-translate', name: 'Translate', keywords: ['tr'], packageName: 'com.google.android.apps.translate', urlTemplate: 'https://translate.google.com/?sl=auto&text={q}', launchMode: 'shared_text' },
  { id: 'google-drive', name: 'Drive', keywords: ['gd'], packageName: 'com.google.android.apps.docs', urlTemplate: 'https://drive.google.com/drive/u/0/search?q={q}' },
  { id: 'google-photos', name: 'Photos', keywords: ['gp'], packageName: 'com.google.android.apps.photos', urlTemplate: 'https://photos.google.com/search/{q}' },
  { id: 'duckduckgo', name: 'DuckDuckGo', keywords: ['ddg'], packageName: 'com.duckduckgo.mobile.android', urlTemplate: 'https://duckduckgo.com/?q={q}', category: 'web', icon: BRAND_ICONS.duckduckgo },
  { id: 'brave', name: 'Brave', keywords: ['brv'], packageName: 'com.brave.browser', urlTemplate: 'https://search.brave.com/search?q={q}', category: 'web', icon: BRAND_ICONS.brave },
  { id: 'bing', name: 'Bing', keywords: ['bng'], packageName: 'com.microsoft.bing', urlTemplate: 'https://www.bing.com/search?q={q}', category: 'web' },
  { id: 'ecosia', name: 'Ecosia', keywords: ['eco'], packageName: 'com.ecosia.android', urlTemplate: 'https://www.ecosia.org/search?q={q}', category: 'web', icon: BRAND_ICONS.ecosia },
  { id: 'kagi', name: 'Kagi', keywords: ['kagi'], packageName: 'com.kagi.search', urlTemplate: 'https://kagi.com/search?q={q}', launchMode: 'shared_text', category: 'web', icon: BRAND_ICONS.kagi },
  { id: 'startpage', name: 'Startpage', keywords: ['stp'], packageName: 'com.startpage.app', urlTemplate: 'https://www.startpage.com/sp/search?query={q}', category: 'web', icon: BRAND_ICONS.startpage },
  { id: 'you', name: 'You.com', keywords: ['ydc'], packageName: 'com.you.browser', urlTemplate: 'https://you.com/search?q={q}', category: 'web' },
  { id: 'chrome', name: 'Chrome', keywords: ['chr'], packageName: 'com.android.chrome', urlTemplate: 'https://www.google.com/search?q={q}', category: 'web' },
  { id: 'chatgpt', name: 'ChatGPT', keywords: ['gpt'], packageName: 'com.openai.chatgpt', urlTemplate: 'https://chatgpt.com/?prompt={q}' },
  { id: 'claude', name: 'Claude', keywords: ['cld'], packageName: 'com.anthropic.claude', launchMode: 'shared_text' },
  { id: 'gemini', name: 'Gemini', keywords: ['gmn'], packageName: 'com.google.android.apps.bard', launchMode: 'shared_text' },
  { id: 'perplexity', name: 'Perplexity', keywords: ['ppx'], packageName: 'ai.perplexity.app.android', urlTemplate: 'https://www.perplexity.ai/search?q={q}' },
  { id: 'grok', name: 'Grok', keywords: ['grok'], packageName: 'ai.x.grok', urlTemplate: 'https://grok.com/?q={q}' },
  { id: 'netflix', name: 'Netflix', keywords: ['nf'], packageName: 'com.netflix.mediaclient', urlTemplate: 'https://www.netflix.com/search?q={q}', category: 'video' },
  { id: 'tiktok', name: 'TikTok', keywords: ['tt'], packageName: 'com.zhiliaoapp.musically', urlTemplate: 'https://www.tiktok.com/search?q={q}', category: 'video' },
  { id: 'twitch', name: 'Twitch', keywords: ['ttv'], packageName: 'tv.twitch.android.app', urlTemplate: 'https://www.twitch.tv/search?term={q}', category: 'video' },
  { id: 'imdb', name: 'IMDb', keywords: ['imdb'], packageName: 'com.imdb.mobile', urlTemplate: 'https://www.imdb.com/find/?q={q}' },
  { id: 'soundcloud', name: 'SoundCloud', keywords: ['sc'], packageName: 'com.soundcloud.android', urlTemplate: 'https://soundcloud.com/search?q={q}' },
  { id: 'deezer', name: 'Deezer', keywords: ['dz'], packageName: 'deezer.android.app', urlTemplate: 'https://www.deezer.com/search/{q}' },
  { id: 'apple-music', name: 'Apple Music', keywords: ['apm'], packageName: 'com.apple.android.music', urlTemplate: 'https://music.apple.com/search?term={q}' },
  { id: 'x', name: 'X', keywords: ['tw'], packageName: 'com.twitter.android', urlTemplate: 'https://x.com/search?q={q}' },
  { id: 'bluesky', name: 'Bluesky', keywords: ['bsky'], packageName: 'xyz.blueskyweb.app', urlTemplate: 'https://bsky.app/search?q={q}' },
  { id: 'pinterest', name: 'Pinterest', keywords: ['pt'], packageName: 'com.pinterest', urlTemplate: 'https://www.pinterest.com/search/pins/?q={q}' },
  { id: 'tumblr', name: 'Tumblr', keywords: ['tb'], packageName: 'com.tumblr', urlTemplate: 'https://www.tumblr.com/search/{q}' },
  { id: 'linkedin', name: 'LinkedIn', keywords: ['lnk'], packageName: 'com.linkedin.android', urlTemplate: 'https://www.linkedin.com/search/results/all/?keywords={q}' },
  { id: 'github', name: 'GitHub', keywords: ['gh'], packageName: 'com.github.android', urlTemplate: 'https://github.com/search?q={q}' },
  { id: 'medium', name: 'Medium', keywords: ['mdm'], packageName: 'com.medium.reader', urlTemplate: 'https://medium.com/search?q={q}' },
  { id: 'quora', name: 'Quora', keywords: ['qra'], packageName: 'com.quora.android', urlTemplate: 'https://www.quora.com/search?q={q}' },
  { id: 'goodreads', name: 'Goodreads', keywords: ['gr'], packageName: 'com.goodreads', urlTemplate: 'https://www.goodreads.com/search?q={q}' },
  { id: 'ebay', name: 'eBay', keywords: ['eb'], packageName: 'com.ebay.mobile', urlTemplate: 'https://www.ebay.com/sch/i.html?_nkw={q}' },
  { id: 'etsy', name: 'Etsy', keywords: ['etsy'], packageName: 'com.etsy.android', urlTemplate: 'https://www.etsy.com/search?q={q}' },
  { id: 'facebook-marketplace', name: 'Marketplace', keywords: ['fbm'], packageName: 'com.facebook.katana', urlTemplate: 'https://www.facebook.com/marketplace/search/?query={q}' },
  { id: 'walmart', name: 'Walmart', keywords: ['wm'], packageName: 'com.walmart.android', urlTemplate: 'https://www.walmart.com/search?q={q}' },
  { id: 'target', name: 'Target', keywords: ['tgt'], packageName: 'com.target.ui', urlTemplate: 'https://www.target.com/s?searchTerm={q}' },
  { id: 'aliexpress', name: 'AliExpress', keywords: ['alx'], packageName: 'com.alibaba.aliexpresshd', urlTemplate: 'https://www.aliexpress.com/wholesale?SearchText={q}' },
  { id: 'waze', name: 'Waze', keywords: ['wz'], packageName: 'com.waze', urlTemplate: 'https://www.waze.com/ul?q={q}', appUrlTemplate: 'waze://?q={q}' },
  { id: 'yelp', name: 'Yelp', keywords: ['yelp'], packageName: 'com.yelp.android', urlTemplate: 'https://www.yelp.com/search?find_desc={q}' },
  { id: 'tripadvisor', name: 'Tripadvisor', keywords: ['trp'], packageName: 'com.tripadvisor.tripadvisor', urlTemplate: 'https://www.tripadvisor.com/Search?q={q}' },
  { id: 'booking', name: 'Booking.com', keywords: ['bk'], packageName: 'com.booking', urlTemplate: 'https://www.booking.com/searchresults.html?ss={q}' },
  { id: 'airbnb', name: 'Airbnb', keywords: ['bnb'], packageName: 'com.airbnb.android', urlTemplate: 'https://www.airbnb.com/s/{q}/homes' },
  { id: 'f-droid', name: 'F-Droid', keywords: ['fd'], packageName: 'org.fdroid.fdroid', urlTemplate: 'https://search.f-droid.org/?q={q}', appUrlTemplate: 'fdroid.search:{q}' },
];
