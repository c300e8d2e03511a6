import type { Vocabulary } from '@/data/lexicons/lexicon';

export const PHONE_WORDS: Vocabulary = {
  device: `
    phone, mobile, device, (my|this|the) (phone|mobile|device), cell, cell phone, cellphone, gallery,
    (cell|phone|cell phone|mobile) number, my phones, phone's`,
  battery: `
    battery, batery, charge, charging, battery (report|saver), phone (temperature|overheating|heating),
    hot is my phone, phone is (hot|overheating|heating)`,
  memory: 'ram, memory, (free|available) (ram|memory), (ram|memory) (is|) free',
  storage: `
    storage, space, disk, make (some|more|) (space|room), need (more|some) (space|storage|room),
    (phone|device) storage, (much|the|my|show|check) free (space|storage), (space|storage) is free,
    out of (space|storage), get (some|more|) (space|storage) back, app size(s|),
    (give|get) me more (space|storage|room)`,
  junk: 'junk, cache, clutter, temp files, temporary files',
  installedApp: 'app(s|), application(s|), games, app size(s|)',
  unused: 'unused, never, rarely, hardly, barely, inactive, least used, not used, idle',
  screen_time: `
    screen time, screentime, (phone|app|screen) usage, digital wellbeing, time (on|spent on) (my|the|) phone,
    how (long|much time) (was i|have i been|did i spend|do i spend|have i spent|did i use|do i use|have i used)`,
  data_usage: 'data, data usage, internet usage, mobile data, (much|my) internet (have|did|usage)',
  usage: 'usage, (use|used) (the|) most, most used, spend, spent',
  fillLevel: 'full, left, remaining, available, capacity',
  call: `
    call, ring, dial, phone, telephone, phone call, voice call, ring up, call up, give a (call|ring), facetime,
    video call`,
  message: 'message, msg, massage, text message',
  sms: 'sms, text, txt',
  write: 'write, ping, reply, reply to',
  tell: 'tell, ask, inform, notify, contact, let',
  signal: 'signal',
  relative: `
    mom, mum, mummy, mommy, mother, dad, daddy, father, papa, mama, wife, husband, brother, sister, bro, sis, son,
    daughter, grandma, grandpa, uncle, aunt, aunty, auntie, boss`,
  alarm: 'alarm, alram, alarm clock, wake up (call|alarm), wakeup (call|alarm), alarms',
  wake: 'wake, wake up, wake me, wake me up, get me up, get up, be up, be awake, be woken',
  timer: 'timer, countdown, count down, time me, timers',
  reminder: 'reminder, remainder, reminders',
  remind: `
    remind, remind me, (don't|dont|do not) let me forget, (don't|dont|do not) forget, remember to, help me remember,
    be reminded, alert me, notify me`,
  create: `
    set, set up, setup, create, make, make up, schedule, program, place, begin, activate, enable, turn on, switch on,
    fix, give me, get me, give, compose, initiate, establish, get, turn, activate, drop`,
  add: 'add',
  music: 'music, song(s|), track(s|), album(s|), playlist(s|), tune(s|), radio, artist, hits',
  genre: `
    jazz, rock, pop, rap, hip hop, classical, reggae, blues, metal, bollywood, lofi, techno, gospel, ghazal(s|),
    bhajan(s|), sufi, qawwali, soundtrack(s|)`,
  directions: `
    direction(s|), navigate, navigation, route, (take|drive|guide|lead|get|direct) me to, take me,
    how (do|can|would|should) (i|we) (get|go|drive|walk) (to|from|home), how to (get|go|drive) to,
    how (to|do i|can i) reach, (the|best|fastest|quickest|shortest) way (to|home|from), map to`,
  roadConditions: 'traffic, accident(s|), construction, congestion, delay(s|), closed, closure(s|)',
  start: 'put on, turn on, start, throw on, queue, blast',
};
