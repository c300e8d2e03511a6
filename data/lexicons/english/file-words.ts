import type { Vocabulary } from '@/data/lexicons/lexicon';

export const FILE_WORDS: Vocabulary = {
  image: `
    photo(s|), picture(s|), pic(s|), pix, image(s|), img(s|), photograph(s|), snap(s|), snapshot(s|), selfie(s|),
    foto(s|), phto(s|), pohto(s|), poto(s|), imag(s|), jpg(s|), jpeg(s|), png(s|), gif(s|), heic, webp,
    screenshot(s|), screen (shot|shots|grab|grabs|capture|captures), screengrab(s|), screencap(s|), ss`,
  video: `
    video(s|), vid(s|), vidio(s|), vedio(s|), vdo(s|), clip(s|), video clip(s|), movie(s|), film(s|), footage,
    mp4(s|), mkv, video recording(s|), music video(s|), video song(s|),
    screen (recording|recordings|record|records|rec|recs|video|videos), screenrecording(s|), screencast(s|)`,
  audio: `
    audio(s|), song(s|), music, track(s|), voice (note|notes|memo|memos|message|messages|recording|recordings|clips),
    voicenote(s|), audio (note|notes|message|messages|clip|clips|recording|recordings), recording(s|),
    (phone|) call recording(s|), recorded calls, sound file(s|), mp3(s|), m4a, wav, flac, voice msg(s|)`,
  document: `
    document(s|), doc(s|), docx, word (file|files|document|documents|doc|docs), text file(s|), txt, excel,
    excel sheet(s|), xls, xlsx, spreadsheet(s|), ppt(s|), pptx, powerpoint(s|), presentation(s|), ebook(s|), csv`,
  pdf: 'pdf(s|), p d f(s|), pfd(s|)',
  archive: `
    archive(s|), zip(s|), zipped (file|files|folder|folders), compressed (file|files|folder|folders), rar(s|), 7 z,
    tar, zip (archive|archives|folder|folders)`,
  app: `
    apk(s|), installer(s|), app (installer|installers|package|packages|file|files), installation file(s|),
    setup file(s|)`,
  voice_note: '(voice|audio) (note|notes|message|messages), voice clips, voicenote(s|), voice msg(s|)',
  voice_memo: 'voice (memo|memos), (voice|audio|) (recording|recordings)',
  call_recording: '(call|phone call|) (recording|recordings), recorded calls',
  screen_recording: `
    screen (recording|recordings|record|records|rec|recs|video|videos), screenrecording(s|), screencast(s|)`,
  selfie: 'selfie(s|)',
  subtype: 'movie(s|), film(s|), music video(s|), video song(s|), ebook(s|), 7 z',
  extension: `
    png(s|), gif(s|), heic, webp, mp3(s|), mp4(s|), mkv, m4a, wav, flac, docx, txt, xls, xlsx, ppt(s|), pptx, csv,
    rar(s|), tar`,
  jpeg: 'jpg(s|), jpeg(s|)',
  plainText: 'text file(s|)',
  word: 'word (file|files|document|documents|doc|docs)',
  excel: 'excel, excel sheet(s|), spreadsheet(s|)',
  powerpoint: 'powerpoint(s|), presentation(s|)',
  zipFormat: 'zip(s|), zip (archive|archives|folder|folders)',
  id_card: `
    id, ids, id (card|cards|proof|proofs), identity (card|cards|proof|document), identification, photo id,
    national id, aadhaar, aadhar, adhar, adhaar, pan, pan card, voter (id|card), voter id card`,
  passport: 'passport(s|)',
  licence: `
    licence(s|), license(s|), lisence,
    (driving|driver|drivers|driver's) (licence|license|licences|licenses|lisence|permit), dl`,
  bill: 'bill(s|), invoice(s|), receipt(s|), reciept(s|)',
  resume: 'resume(s|), cv(s|), curriculum vitae, biodata, bio data',
  downloads: 'download(s|), downloaded, did i download',
  camera: 'camera, camera roll, dcim, cam',
  screenshots: 'screenshot(s|), screen (shot|shots|grab|grabs|capture|captures), screengrab(s|), screencap(s|), ss',
  whatsapp: "whatsapp, whats app, what's app, watsapp, whatsap, watsap, wa, whatsapp (my|the|these|them)",
  telegram: 'telegram, telegram (my|the|these|them)',
  bluetooth: 'bluetooth, blue tooth',
  documents: 'documents, docs',
  sd_card: `
    sd, sd card, sdcard, memory card, micro sd, microsd, micro sd card, microsd card, external (storage|card|memory),
    s d card, sd storage`,
  usb: `
    usb, usb (drive|stick|disk|storage|otg), pendrive, pen drive, flash drive, thumb drive, otg, otg drive,
    external drive`,
  internal: 'internal, internal (storage|memory), (phone|device) (storage|memory)',
  file: 'file(s|), fils, fiels, media, attachment(s|)',
  singular: `
    photo, picture, pic, image, screenshot, video, vid, clip, movie, song, recording, voice note, document, doc,
    pdf, file, bill, invoice, receipt, screen recording, selfie`,
  directory: 'folder(s|), directory',
  everything: 'everything, anything, whatever',
  duplicate: 'duplicate(s|d|), dupe(s|), identical, repeated, duplicate copies, same',
  sort: 'sort, sorted, arrange, arranged, ordered, descending',
  byName: 'by name, alphabetically, alphabetical order, a (to|) z, name wise, order by name',
  byDate: 'by (date|time), date wise, chronologically, order by date',
  bySize: 'by (file|) size, size wise, order by size',
  byType: 'by (file|) type, type wise, order by type',
  nearby: `
    nearby, near by, nearby (phone|device|share), (another|other) (phone|device), phone (nearby|next to me),
    wifi direct, wi fi direct`,
  trashBin: 'trash, bin, recycle bin, recycling bin, trash can, dustbin',
  named: `
    named, called, titled, containing, contains, contain, mentioning, mention(s|), labelled,
    with the (word|words|name), that say(s|)`,
  topic: `
    aadhaar, aadhar, adhar, adhaar, pan, pan card, voter (id|card), voter id card, wedding, marriage, birthday,
    holiday(s|), vacation, trip, honeymoon, anniversary, graduation, diwali, holi, eid, christmas, navratri, picnic,
    electricity, water, gas, internet, broadband, wifi, rent, salary, tax, bank, medical, hospital, school, college,
    office, work, family, beach, sunset, dog(s|), cat(s|), baby, hotel, phone bill(s|), mobile bill(s|),
    new (year|years|year's), new (year|years|year's) eve`,
  paperwork: `
    certificate(s|), slip(s|), payslip(s|), statement(s|), agreement(s|), contract(s|), lease, marksheet(s|),
    mark sheet(s|), prescription(s|), insurance, policy, report(s|), boarding pass, admit card, hall ticket,
    ration card, offer letter, cover letter, letter(s|), tax return(s|), itr, form, warranty, syllabus,
    assignment(s|), thesis, notes, ticket(s|), itinerary, visa, manual, rc, transcript, diploma, degree, timetable,
    challan, chat with`,
  find: `
    find, search, search for, look for, looking for, look up, locate, where, where (is|are|s),
    where did i (save|put|keep), wheres, dig up, fnd, serch, seach, (can't|cant|cannot|couldn't) find,
    where i (put|saved|kept|stored), hunt (for|down), track down, seek, spot, retrieve, lost my, misplaced`,
  show: `
    show, list, display, view, see, get, fetch, give me, bring up, pull up, browse, tell me, send me, check, shw, sho,
    filter, get me, bring me, bring, grab, gimme, present, shwo, shoe me`,
  open: 'open, open up, launch, start, run, fire up, go to, switch to',
  trash: `
    delete, delet, dlete, delte, deleet, remove, remov, erase, trash, bin, discard, get rid of, throw (away|out),
    wipe, wipe out, purge`,
  move: 'move, mov, mve, shift, transfer, relocate, put',
  copy: 'copy, cpy, back up, backup, make a (copy|backup) of, save a copy of, save, duplicate (the|my|all)',
  zip: `
    zip, zip up, archive, (make|create) (a|) (zip|archive), (make|create) (a|) zip (file|archive), make an archive,
    bundle, pack`,
  extract: 'extract, unzip, un zip, unpack, decompress, uncompress, unrar, untar, unarchive',
  convert: 'convert, change the format of, change format',
  compress: 'compress, shrink, downsize, reduce, reduce (the|) (size|file size), make smaller',
  share: 'share, send, forward, airdrop, beam, (email|mail|whatsapp|telegram) (my|the|these|them)',
  play: 'play, ply, listen, listen to, hear, shuffle, stream, watch, (put|throw) on some',
  summarise: 'summarise, summarize, summary, sum up, gist, tldr, tl dr, (key|main) points, overview, recap',
  put: 'put, back up, backup, save, make a (copy|backup) of, save a copy of',
  clean: `
    free up, clean, clean up, cleanup, clear, clear (out|up), declutter, make (some|more|) (space|room), free some,
    need (more|some) (space|storage|room), reclaim, running (out of|low on), free, out of (space|storage),
    get (some|more|) (space|storage) back, (give|get) me more (space|storage|room), tidy, tidy up`,
};
