label: Doctor’s visit
need: courage
keywords: [
  doctor, doctor's visit, doctor’s visit, doctor visit, doctor's appointment, doctor appointment,
  going to the doctor, scared of the doctor, pediatrician, nurse, clinic, checkup, check-up,
  check up, well visit, physical, shot, shots, getting a shot, flu shot, vaccine, vaccination,
  immunization, booster, needle, injection, blood test, blood draw, hospital, surgery, operation,
  tonsils, x-ray, mri, scan, stitches, stethoscope, eye doctor, eye exam, hearing test, urgent care,
  waiting room, about the doctor, about shots, at the doctor, blood drawn, bloodwork,
  emergency room, specialist, xray, dr appointment, dr visit, appt, ultrasound, anesthesia,
  allergist, allergy test, optometrist, audiologist, cast off, lab work, labs, jab, well check,
  well child, procedure, eeg, ekg, finger prick, swab, ent, school shots, kindergarten shots,
  get shots, needs shots, dermatologist, paediatrician, gp,
  ]
hints: [
  appointment, dr, doc, medical, therapist, therapy, exam room, blood, iv, glasses, bandage, poke,
  check, infusion,
  ]

openings:
  - ages: any
    scene: { room: clinic, pose: sit, mood: worried }
    simple: |
      [group] It was checkup day, and {hero} felt shy.
      [else] {hero} did not want to see the doctor.
      + The waiting room had a fish, but it did not help.
    rich: |
      [group] It was checkup day for the class, and {hero} did not like the waiting.
      [else] {hero} had to see the doctor, and the waiting was the worst part.
      The fish in the tank looked calm, but the fish did not have an appointment.
      + Each time a name was called, {their} {heart/hearts} gave a jump.
      {they} watched a bubble wobble all the way up to the top.
  - ages: any
    scene: { room: clinic, pose: sit, mood: worried }
    simple: |
      {hero} waited for the doctor, feeling small.
      + The paper on the bed went crinkle, crinkle.
    rich: |
      [group] It was checkup day, and {hero} could hear the doctor’s table crackle.
      [else] The paper on the doctor’s table crackled whenever {hero} moved.
      {they} did not know what would happen next, or if it would pinch.
      + All the things on the wall had cords, and none of them had labels.
      {they} kept so still that even the paper went quiet.
  - ages: any
    scene: { room: living_room, pose: think, mood: worried }
    simple: |
      Doctor day gave {hero} tummy flips.
      + Flip, flop, flip, they went.
    rich: |
      The doctor’s visit had been on the calendar all week, getting closer.
      [group] Now it was checkup day, and {hero} had thought of nine reasons not to go.
      [else] Now it was today, and {hero} had thought of nine reasons not to go.
      + A grown-up had listened kindly to all nine and picked up the keys.
      {they} put on one shoe and sat looking at the other.
  - ages: any
    scene: { room: clinic, pose: think, mood: worried, prop: book }
    simple: |
      Would the doctor be gentle with {hero}?
      + Would it be quick?
    rich: |
      {hero} had a question for the doctor, but it was stuck halfway up.
      The question was whether any of this was going to hurt.
      + {they} had been staring at the same page of a book for ten minutes.
      Down the hall, a door closed softly, and then there was no sound at all.

echoes:
  - ages: any
    simple: |
      {hero} had that going-to-the-doctor feeling.
    rich: |
      {hero} had that doctor’s-office feeling again, all cold hands and not knowing.
  - ages: any
    simple: |
      {hero} heard {their} own {heart/hearts} go bump, bump.
    rich: |
      A doctor could have heard {hero}’s {heart/hearts} from across the room.
  - ages: any
    simple: |
      {hero} tried to stay calm, like a doctor.
    rich: |
      A doctor, thought {hero}, would start by finding out just what was wrong.
  - ages: any
    simple: |
      Next to this, the doctor seemed easy.
    rich: |
      Next to this, a visit to the doctor was starting to look simple.

endings:
  - ages: any
    scene: { room: clinic, pose: sit, mood: determined }
    simple: |
      Soon the doctor said, “Your turn, {hero}.”
      + {they} took a grown-up’s hand and squeezed.
      {they} had {feat}, so {they} could do this too.
    rich: |
      Before long, the doctor came in and said hello to {hero}.
      {they} found a grown-up’s hand and got a good grip on it.
      + Being nervous and being ready, it seemed, could happen at the same time.
      {they} thought hard about {companion}, and held still until it was all done.
  - ages: any
    scene: { room: clinic, pose: sit, mood: happy }
    simple: |
      The doctor let {hero} hear {their} own {heart/hearts}.
      + So that was what brave sounded like.
      It went {sound}, {sound}, just like {companion}!
    rich: |
      When it was {their} turn, the doctor let {hero} listen to {their} own {heart/hearts}.
      After such a trip, the beat was still going strong.
      + If you listened the right way, it sounded a bit like {companion}.
      Nothing had hurt so far, and {they} grinned and took a big breath.
  - ages: any
    scene: { room: clinic, pose: sit, mood: calm }
    simple: |
      “{I/We} {feat},” {hero} told the doctor.
      + The doctor was most impressed.
      “So {I/we} can do a checkup, too.”
    rich: |
      Guessing had not helped {companion}, so {hero} asked the doctor some questions.
      The doctor told the truth, even about the parts that might feel odd.
      + Things were much less scary once they had names.
      {they} nodded, pushed up a sleeve, and said that {they} {were} ready.
  - ages: any
    scene: { room: clinic, pose: walk, mood: determined }
    simple: |
      At last the nurse called for {hero}.
      + {their} grown-up came along too.
      {they} had been brave in {land}, so in {they} went.
    rich: |
      At last a nurse leaned out with a clipboard and called for {hero}.
      The hall was short, compared with where {they} had just been.
      + A grown-up would be right there for every minute of it.
      Anyone who had {feat} could manage a hall, so {they} went in first.
