import dayjs from 'dayjs';
import { BLANK_FIELDS, type LeadFields } from '../../domain/leadFields/schema';
import { newLead } from '../../domain/leads/lifecycle';
import { stageFields } from '../../domain/leads/standing';
import { LOST_REASONS } from '../../domain/leads/lostReasons';
import type { Lead } from '../../domain/model/lead';
import { firstOpenStage, type Stage } from '../../domain/model/workspace';
import { DAY, HOUR, MINUTE } from '../../domain/time';
import { midnightBefore } from './india';
import { createRandom, type Random } from './random';

const FIRST_NAMES =
  `Aarav Aditi Akash Amrita Anil Anjali Arjun Bhavna Chetan Deepa Dinesh Farah Gaurav Geeta Harish Imran
  Isha Jaspreet Kavita Kiran Lakshmi Manish Meera Naveen Nisha Omkar Pooja Pranav Rahul Ritu Sameer Sanjana Shreya
  Suresh Tanvi Uday Varun Vidya Yash Zoya`.split(/\s+/);
const LAST_NAMES =
  `Agarwal Banerjee Bhat Chopra Das Desai Deshmukh Fernandes Gill Gupta Hegde Iyer Jain Joshi Kapoor Khan
  Kulkarni Mehta Menon Mishra Naidu Nair Patel Patil Pillai Rao Reddy Shah Sharma Singh`.split(
    /\s+/,
  );
const PLACES = [
  { city: 'Pune', areas: ['Baner', 'Kothrud', 'Wakad', 'Hadapsar'] },
  { city: 'Mumbai', areas: ['Andheri', 'Powai', 'Chembur'] },
  { city: 'Thane', areas: ['Ghodbunder Road', 'Majiwada'] },
  { city: 'Nashik', areas: ['Gangapur Road', 'Indira Nagar'] },
  { city: 'Bengaluru', areas: ['Whitefield', 'Jayanagar'] },
];
const WAYS_IN = [
  { source: 'Referral', origin: 'hand' },
  { source: 'Referral', origin: 'hand' },
  { source: 'Walk-in', origin: 'hand' },
  { source: 'Cold call', origin: 'hand' },
  { source: 'Website', origin: 'form' },
  { source: 'Website', origin: 'form' },
  { source: 'Facebook', origin: 'ad' },
  { source: 'Facebook', origin: 'ad' },
  { source: 'Facebook', origin: 'ad' },
  { source: 'Instagram', origin: 'ad' },
] as const;
const TAGS = ['2 BHK', '3 BHK', 'Investor', 'Needs loan', 'NRI'];

interface Recipe {
  count: number;
  seed: number;
  now: number;
  ownerIds: readonly string[];
  stages: readonly Stage[];
}

/** A property agency's leads over the past year. The people are invented; never call the numbers. */
export function sampleLeads({ count, seed, now, ownerIds, stages }: Recipe): Lead[] {
  const random = createRandom(seed);
  const firstStage = firstOpenStage(stages);

  return Array.from({ length: count }, (_, index) => {
    const stage = random.pick(stages);
    const age = random.between(
      HOUR,
      (stage.kind === 'open' || random.chance(0.2) ? 45 : 365) * DAY,
    );
    const createdAt = now - age;
    const firstContactAt = createdAt + Math.min(age, random.between(3, 180) * MINUTE);
    const updatedAt = random.between(firstContactAt, Math.min(now, createdAt + 45 * DAY));
    const { source, origin } = random.pick(WAYS_IN);
    const fields = sampleFields(random, index, source, stage.kind === 'open', now);
    const lead = newLead({
      id: random.id(),
      fields,
      ownerId: random.pick(ownerIds),
      stage: firstStage,
      origin,
      at: createdAt,
    });
    return {
      ...lead,
      ...stageFields({ ...lead, lostReason: random.pick(LOST_REASONS) }, stage, updatedAt),
      firstContactAt,
      lastContactAt: updatedAt,
      updatedAt,
    };
  });
}

function sampleFields(
  random: Random,
  index: number,
  source: string,
  isOpen: boolean,
  now: number,
): LeadFields {
  const name = `${random.pick(FIRST_NAMES)} ${random.pick(LAST_NAMES)}`;
  const { city, areas } = random.pick(PLACES);
  const inDays = (min: number, max: number) => dayjs(now + random.between(min, max) * DAY);
  const followUp = () =>
    midnightBefore(now) + random.between(-1, 8) * DAY + random.between(10, 19) * HOUR;

  return {
    ...BLANK_FIELDS,
    name,
    phone: `+91${random.between(7, 9)}${random.between(100, 999)}${String((index * 7919 + 104_729) % 1e6).padStart(6, '0')}`,
    email: random.chance(0.8)
      ? `${name.toLowerCase().replace(' ', '.')}${index}@example.com`
      : null,
    source,
    city,
    area: random.pick(areas),
    status: random.pick(['new', 'hot', 'warm', 'warm', 'cold'] as const),
    score: random.between(5, 98),
    dealValue: random.chance(0.85) ? random.between(4, 90) * 5000 : null,
    expectedCloseDate: isOpen && random.chance(0.5) ? inDays(5, 90).format('YYYY-MM-DD') : null,
    nextFollowUpAt: isOpen && random.chance(0.4) ? followUp() : null,
    tags: random.chance(0.4) ? [random.pick(TAGS)] : [],
    custom: {},
  };
}
