// Before each test, two phones that have synced profile `demo` with posts a, b and c.
import { updatePost } from '@/lib/plan/postEdits';
import { DAY, HOUR, memoryCloud, memoryPhone, syncInTurn } from '@/testing/syncPhones';

export let clock, cloud, first, second;

export const phoneNamed = (name, options) => memoryPhone(name, cloud, { clock, ...options });
export const type = (phone, id, caption) => phone.edit((plan) => updatePost(plan, id, { caption }));
export const captionOn = (phone, id) => phone.plan.post.get(id)?.caption;
export const cloudText = ({ files } = cloud) => Buffer.concat([...files.plans.values()]).toString();
export const snapshot = () => [[...cloud.files.plans.keys()], [...cloud.files.media.keys()]];

export async function passDays(days, ...phones) {
  for (let day = 0; day < days; day++) {
    clock.now += DAY + HOUR;
    await syncInTurn(...phones);
  }
}

beforeEach(async () => {
  clock = { now: 1e12 };
  cloud = memoryCloud();
  [first, second] = [phoneNamed('first'), phoneNamed('second')];
  first.addProfile('demo');
  first.addPosts('demo', ['a', 'b', 'c']);
  await syncInTurn(first, second);
  clock.now += 1000;
});
