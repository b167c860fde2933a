label: Nap time
need: settle
keywords: [
  nap, nap time, naptime, napping, won't nap, refuses to nap, skipping naps, afternoon nap,
  morning nap, after lunch nap, before nap, rest time, resting, rest hour, rest period, quiet time,
  quiet hour, quiet rest, downtime, down time, lie down, lay down, cot, rest mat, nap mat, nap room,
  siesta, snooze, doze, daytime sleep, afternoon sleep, settle down, settling, take a rest,
  down for a nap, needs a rest, time to rest, fights naps, dropping naps, nap strike, on their mats,
  on their cots, on his mat, on her mat, on the mats, midday sleep, lights down, non nappers,
  nappers, rest their bodies, resting bodies, quiet bodies,
  ]
hints: [
  mat, rest, still, midday, after lunch, unwind, recharge, lying down, 1pm,
  ]

openings:
  - ages: any
    scene: { room: classroom, pose: sit, mood: frustrated, prop: blanket }
    simple: |
      It was rest time, but {hero} {was} not tired.
      + The sun was still up, after all!
    rich: |
      It was time to rest, and {hero} did not see the point.
      The sun was still up, and nobody was asking the sun to lie down.
      + There were at least six better things to do with an afternoon.
      {they} stared at a thin gold stripe of light beneath the shades.
  - ages: young
    scene: { room: classroom, pose: sit, mood: calm, prop: blanket }
    simple: |
      {hero} lay down for a nap, but the wiggles came too.
      + They got in {their} elbows and {their} knees.
    rich: |
      {hero} lay down for a nap, but the wiggles came along too.
      They started in one elbow and spread all the way to the toes.
      + Keeping still was turning out to be very hard work.
      The soft music played its last note, and the room held its breath.
  - ages: older
    scene: { room: living_room, pose: sit, mood: sleepy, prop: blanket }
    simple: |
      {hero} felt too old to need a rest.
      + But the day had used {them} all up.
    rich: |
      {hero} felt much too old for naps and had said so, between yawns.
      {they} had agreed to lie down for twenty minutes, purely as a favor.
      + It was odd to be flat while the rest of the day was still going.
      A lawn mower droned a few streets away and then cut out.
  - ages: any
    scene: { room: living_room, pose: think, mood: sleepy }
    simple: |
      “No nap for {me/us},” said {hero} at rest time.
      + Out came the blankets, one by one.
    rich: |
      Lunch was over, the lights were low, and the blankets were out.
      {hero} had made up {their} {mind/minds} to stay awake the whole time.
      + The yawn that came next did not count, and neither did the one after.
      {they} watched a speck of dust drift slowly through the warm air.
  - ages: any
    scene: { room: living_room, pose: sit, mood: worried, prop: blanket }
    simple: |
      {hero} did not want to nap and miss things.
      + What if all the fun came then?
    rich: |
      {hero} had a feeling that the best things happened during rest time.
      [young] Why else would grown-ups be so eager for everyone to close their eyes?
      [else] The rest of the world was not going to stop and wait.
      + [young] There might be cake, or a parade, or a parade with cake.
      [else] At the very least, there would be messages piling up.
      So {they} lay perfectly still and kept one eye a little bit open.

echoes:
  - ages: any
    simple: |
      A rest did not sound so bad now.
    rich: |
      A quiet rest was starting to sound like a fine idea to {hero}.
  - ages: any
    simple: |
      {hero} missed that soft nap blanket.
    rich: |
      {hero} thought of the blanket, waiting there with nobody under it.
  - ages: any
    simple: |
      This was harder than lying still!
    rich: |
      {hero} had thought that lying still was hard, but this was harder.
  - ages: any
    simple: |
      {hero} rubbed {their} tired eyes.
    rich: |
      {hero} rubbed {their} eyes and wondered if {they} might be tired after all.

endings:
  - ages: any
    scene: { room: classroom, pose: sleep, mood: sleepy, prop: blanket }
    simple: |
      {hero} had {feat}, and that is tiring work.
      + All the wiggles had gone home.
      {they} had a long, warm nap.
    rich: |
      The room was still dim, and the blanket was right where it had been.
      {hero} had {feat}, and now {they} stretched out as long as {they} could go.
      + Every last wiggle had been used up along the way.
      The afternoon went by on tiptoe while {they} napped.
  - ages: any
    scene: { room: classroom, pose: sleep, mood: calm }
    simple: |
      Far off, {companion} lay down for a nap.
      + The fun would wait until later.
      Slow breath in, slow breath out, and {hero} slept too.
    rich: |
      {hero} decided to lie down, just to see what it was like.
      {they} pictured {companion} lying down too, and let {their} shoulders go loose.
      + Whatever came next would still be there in an hour.
      It was like floating, and soon {they} had floated right off to sleep.
  - ages: any
    scene: { room: living_room, pose: sleep, mood: calm, prop: blanket }
    simple: |
      {hero} curled up, just like {a local}.
      + The sun made a warm patch there.
      Shh, it was nap time at last.
    rich: |
      A patch of sun had warmed the best resting spot for {hero}.
      {they} curled into it, the way the {crowd} did in {land}.
      + Far away, someone was rinsing cups and humming a slow tune.
      {their} eyes blinked once, blinked twice, and stayed shut.
  - ages: any
    scene: { room: living_room, pose: sleep, mood: sleepy }
    simple: |
      “Ready to rest?” a grown-up asked {hero}.
      + Big trips can make you very sleepy.
      “{I/We} {feat},” {they} mumbled, and dozed off.
    rich: |
      A grown-up came by and softly asked if {hero} felt ready to rest.
      “{I/We} {feat},” {they} mumbled, which seemed to mean yes.
      + The grown-up smiled and drew the shade down one more inch.
      By the time the blanket was straight, {they} had dozed off.
