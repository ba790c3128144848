export { searchLeads } from '../search/searchLeads';
