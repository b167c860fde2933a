ages: older
best_ages: { min: 9, max: 12 }
gentle: true
structure: rescue
tones: [calm, brave]
needs: [cool_down, comfort]
topics: [being stuck, rescues, losing your temper]
title: "{hero} and the Very Tight Spot"
refrain: Ease off a little
feat: led a rescue
departure:
  simple: |
    Then a rescue bell rang in {land}.
    [team] They took the call.
    [else] {party} took the call.
  rich: |
    Then a brass pole came down through the ceiling, marked RESCUE SQUAD.
    + It seemed that the usual squad was on vacation.
    [friend] It ended in {land}, where {hero}’s friend {friend} had been called out too.
    [else] One short slide later, the newest rescue squad in {land} was on duty.
pages:
  - length: short
    scene: { place: 2, pose: stand, mood: surprised, companion: worried, prop: bell }
    simple: |
      {hero} found {companion} the {companion.kind} stuck in an arch.
      “I fit this morning!” {companion.they} snapped.
      {companion} puffed up with each angry word.
      + “And I am NOT upset.”
    rich: |
      At {place2}, {hero} found {a companion.kind} named {companion} wedged in a stone arch.
      “I am not stuck, I am resting,” said {companion}, “and I am NOT upset.
      I have been through this arch every day of my life.
      It has always fit before.”
      With each word, {companion.they} seemed to puff up a little, and the stones creaked.
      + A crowd had formed on both sides, though one side had the better view.
      [brave] {hero} had never rescued anyone, and liked to start big.
      [funny] {hero} asked how long the rest had lasted, and was told four hours.
      [else] {hero} promised not to leave until the rest was over.
  - length: medium
    scene: { place: 2, pose: think, mood: calm, companion: worried, prop: rope }
    simple: |
      {hero} checked, and the arch had not shrunk.
      [team] {partners} measured {companion}, who was too wide.
      [else] But {companion} was a foot too wide.
      “How rude,” said {companion}, and grew an inch.
      + That seemed worth writing down.
    rich: |
      A good rescue starts with facts, so {hero} measured everything with {a rope}.
      The arch was the same size that it had been for two hundred years.
      [team] {partners} measured {companion}, who was four inches wider than the arch.
      [friend] {friend} measured {companion}, who was four inches wider than the arch.
      [else] {companion}, on the other hand, was four inches wider than the arch.
      “How dare you,” said {companion}, and when they checked again it was five.
      + {hero} wrote down both numbers and drew a question mark between them.
      + Nobody grows an inch that fast on {food}.
  - length: long
    scene: { place: 2, pose: stand, mood: frustrated, companion: worried }
    simple: |
      The {crowd} all had tips to give.
      “Just calm down!” they yelled, and {companion} swelled.
      [team] {hero} had {partners} move them back.
      [else] {hero} asked them to move back.
      + That tip has never worked on anyone.
    rich: |
      The {crowd} had plenty of advice, and they were giving it away for free.
      One said to think thin thoughts, and one said that she would have gone around.
      Then somebody at the back called out, “Have you tried calming down?”
      {hero} shut {their} eyes, and heard the arch groan like an old sofa.
      [team] {partners} moved the crowd back, starting with that one.
      [else]
      + In the whole history of {land}, those words had never calmed down anybody.
      + “I AM CALM,” said {companion}, and a small stone fell out.
  - length: long
    scene: { place: 2, pose: hold, mood: determined, companion: worried, prop: basket }
    simple: |
      {hero} tried ten bars of soap.
      [team] {partners} scrubbed the back half.
      [else]
      Now {companion} was stuck and very clean.
      + It did not help {companion.their} mood.
    rich: |
      The rescue handbook said to try soap, so {hero} sent for all there was.
      [team] {partners} took the back half, and they met in the middle.
      [else] It took twelve bars, a mop and most of an hour.
      At the end of it, {companion} was just as stuck, but smelled of lemons.
      “I have never been so clean or so insulted,” {companion.they} said.
      + Three {crowd} slid slowly past, unable to stop.
      + The handbook had only one more page, and it said PULL.
  - length: short
    scene: { place: 2, pose: hold, mood: frustrated, companion: worried, prop: rope }
    simple: |
      [team] {hero} and {partners} pulled hard on {a rope}.
      [friend] {hero} and {friend} pulled hard on {a rope}.
      [else] {hero} tied on {a rope} and pulled hard.
      [funny] {companion} got mad and swelled like bread.
      [else] {companion} got mad, and stuck tighter.
      + The arch gave a groan.
      If mad made {companion} big, what would calm do?
    rich: |
      {hero} tied {a rope} around {companion} and pulled with everything {they} had.
      [team] {partners} shoved from behind, on a count of three.
      [friend] {friend} shoved from behind, on a count of three.
      [else] Twenty {crowd} shoved from behind, on a count of three.
      The harder they tried, the madder {companion} got, and the tighter {companion.they} stuck.
      Soon {hero}’s own jaw was clenched, and {their} shoulders were up by {their} ears.
      + If there had been a second arch, {they} would not have fit through it either.
      @echo
      “{refrain},” said {hero}, mostly to {themself}, and dropped the {rope}.
  - length: medium
    scene: { place: 2, pose: sit, mood: calm, companion: worried }
    simple: |
      {hero} asked how the day had been.
      “I didn’t get into the band,” said {companion}.
      [team] {partners} said that was rough.
      [else] “That’s rough,” said {hero}.
      + {companion} sighed, and slid half an inch.
    rich: |
      {hero} asked what sort of day it had been, before the arch.
      “Fine,” said {companion}, and then, a good while later, “I tried out for the band.
      I practiced all year, and they read the names, and I clapped for everyone else.”
      [team] {partners} did not say that there was always next time.
      [friend] {friend} did not say that there was always next time.
      [else] {hero} did not say that there was always next time.
      “That’s rough,” said {hero}, and {companion} sighed and slipped half an inch.
      + It was the first breath {companion.they} had let out since the list was read.
  - length: long
    scene: { place: 2, pose: think, mood: calm, companion: worried, prop: blanket }
    simple: |
      “They’re all staring,” whispered {companion}.
      So {hero} hung up a screen.
      [team] {partners} sent the crowd home.
      [else]
      + It is hard to be sad in front of fans.
    rich: |
      “I was only trying to get home before my face did anything,” said {companion}.
      “And now the whole town has come to look at it.”
      {hero} propped up {a cover} on {a stick}, so that nobody could see in.
      [team] {partners} told the crowd that something better was stuck at {place1}.
      [else] With nothing to stare at, the crowd soon wandered off to {place1}.
      Behind the screen, {companion}’s face did what it needed to do.
      + {hero} took a great interest in the stonework until it was done.
  - length: short
    scene: { place: 2, pose: sit, mood: happy, companion: happy }
    simple: |
      [interest] {hero} let go, and just chatted about {interest}.
      [else] {hero} let go, and just told bad jokes.
      Soon {companion} was laughing, and breathing out.
      Then {companion.they} slid right through.
      + No one had pulled at all.
    rich: |
      [interest] On bad days, it was {interest} that loosened {hero} up.
      [else] Being mad made {companion} bigger, so {hero} would work on that.
      “The rescue’s off, and I’m just keeping you company,” {they} said, settling down.
      [interest] {they} began with the best thing about {interest}, and went on to the second best.
      [else] {they} talked about nothing much, such as the claim that {fact}.
      {companion} grunted, and then asked a question.
      After that came a long, leaky laugh.
      + Bit by bit, like a tent being taken down, {companion.they} went back to the usual size.
      “Go on,” said {companion}, leaning closer, and slid out of the arch without noticing.
  - length: medium
    scene: { place: 3, pose: walk, mood: calm, companion: happy, prop: drum }
    simple: |
      “I’m still sad about the band,” said {companion}.
      “You can be,” said {hero}, “and still fit.”
      [team] {partners} asked to hear the song.
      [else] Then {they} asked to hear the song.
      + It was pretty good, too.
    rich: |
      “I’m still sad about the band,” said {companion}, testing each of {companion.their} {companion.feet}.
      {hero} said that seemed fair, and that sad took up less room than not upset.
      [team] At {place3}, {partners} asked to hear the song from the tryout.
      [friend] At {place3}, {friend} asked to hear the song from the tryout.
      [else] At {place3}, {they} asked to hear the song from the tryout.
      It had {a sound} in the middle that no band deserved.
      + {companion} played it twice, the second time with feeling.
      + The applause was small, but none of it was for anyone else.
  - length: long
    scene: { place: 1, pose: hold, mood: happy, companion: happy, prop: book }
    simple: |
      {hero} added a page to the rescue book.
      It said, “Try sitting down first.”
      [team] {partners} drew a picture to go with it.
      [else]
      + {companion} put a bench by the arch.
    rich: |
      The squad had to log each rescue, so {hero} filled in the book.
      Under “Tools used,” {they} crossed out the soap and the rope and put “None.”
      [team] Under “Method,” {partners} wrote “Sat there,” and spelled it with pride.
      [else] Under “Method,” {they} thought for a while and wrote “Sat there.”
      {companion} had a bench put beside the arch, for anyone who arrived too wide.
      + It gets used most days, often by the mayor.
      + It still smells faintly of lemons.
return:
  simple: |
    [food] They shared some {favorite}, and {hero} slid back.
    [color] {hero} slid back in {a favorite} rescue hat.
    [favorite] {hero} slid back, with time left for {favorite}.
    [else] The way back was nice and wide.
  rich: |
    [food] Over a victory snack of {favorite}, {hero} felt {their} own shoulders come down.
    [color] {hero} hung up the {favorite} helmet, and felt {their} own shoulders come down.
    [favorite] {hero} thought about {favorite} for a moment, and felt {their} own shoulders come down.
    [else] {hero} noticed that {their} own shoulders had come down at some point.
    + It was nice to have a neck again.
    The brass pole, it turned out, worked just as well for sliding back up.
bedtime:
  scene: { room: bedroom, pose: sleep, mood: sleepy, prop: blanket }
  simple: |
    [the-dark] In bed, {hero} stopped pushing at the dark.
    [else] In bed, {hero} stopped tugging at sleep.
    + {they} let out one long, leaky breath.
    {they} went loose, and slid right through to morning.
  rich: |
    [the-dark] In bed, {hero} noticed how hard {they} had been pushing against the dark.
    [else] In bed, {hero} noticed how hard {they} had been pulling at sleep.
    So {they} called off the rescue, and just lay there keeping the night company.
    + Out went one long breath, like a tent being taken down.
    At some point, without noticing, {they} slid right through.
