ages: older
best_ages: { min: 9, max: 14 }
gentle: true
structure: invention gone wrong
tones: [calm, funny]
needs: [settle, comfort]
topics: [inventions, machines, worries]
title: "{hero} and the What-If Machine"
refrain: I can wait and see
feat: stopped a What-If Machine
departure:
  simple: |
    Then a paper trail blew in.
    It led {party} to {land}.
  rich: |
    Then a slip of paper asked, “What if you came to {land}?”
    + A second one followed it, asking, “What if you already have?”
    By the time it had been read, the answer was all around.
pages:
  - length: short
    scene: { place: 1, pose: stand, mood: surprised, companion: worried, prop: box }
    simple: |
      {companion} the {companion.kind} begged {hero} for help.
      “I built a box to worry for me.
      Now it prints what-ifs, and it won’t stop!”
      + It had no plug and no off switch.
    rich: |
      {hero} was met by {companion}, {a companion.kind} and an inventor.
      {companion} was up to the neck in paper.
      “I built a machine to do my worrying, so I could rest.
      It prints a what-if, I tell it the answer, and that should be that.”
      The machine had no plug, but it had been running for days.
      + It was about the size of a toaster and had the same eager look.
      [funny] It pinged and asked, “What if your {companion.feet} are on backward?”
      [else] It pinged and asked, “What if tomorrow goes wrong?”
  - length: medium
    scene: { place: 1, pose: think, mood: calm, companion: worried, prop: box }
    simple: |
      {hero} asked what made the box run.
      “I forgot that part,” said {companion}.
      [team] {partners} found just a horn for hearing.
      [else] It just had a horn for hearing.
      + So what was it living on?
    rich: |
      {hero} asked what it ran on, since everything runs on something.
      “That’s the clever part,” said {companion}, “because I forgot to put that in.”
      [team] {partners} looked it over and found a slot for talking and a funnel for listening.
      [else] There was a slot for talking, a funnel for listening, and nothing else.
      {companion} had also made the silent doorbell and the self-hiding key.
      This was the first one that had really taken off.
      + The funnel turned a little to follow whoever was speaking.
      + It reminded {hero} of a dog beside a dinner table.
  - length: long
    scene: { place: 2, pose: hold, mood: determined, companion: worried, prop: blanket }
    simple: |
      {hero} hid the box under {a cover}.
      [team] {partners} sat on top.
      [else]
      A slip slid out: “What if I’m still here?”
      + It was hard to think of much else.
    rich: |
      The obvious thing was to hide it, so {hero} took it to {place2}.
      {they} wrapped it in {a cover} and tied it up with {a rope}.
      [team] {partners} sat on the bundle, and they all agreed not to think about it.
      [else] Then everyone agreed, firmly, not to think about it.
      After a minute, a slip crept out that said, “What if I’m still in here?”
      “You’re not,” called {companion}, and the bundle began to ping with delight.
      + Not thinking about something turns out to be a full-time job.
  - length: long
    scene: { place: 2, pose: stand, mood: worried, companion: worried, prop: umbrella }
    simple: |
      The slips had spread all over town.
      {hero} saw {crowd} in helmets, just in case.
      [team] {partners} dug out the mailbox.
      [else]
      + No one had time to have fun.
    rich: |
      The slips had drifted all over {land}, and people were reading them.
      {hero} passed some {crowd} who were propping up {tall}, just in case.
      Others had called off a picnic.
      What if it was so good that it spoiled all other picnics?
      [team] {partners} asked how many of the what-ifs had come true so far.
      [else] {they} asked how many of the what-ifs had come true so far.
      “One,” said {a local}, “and that was ‘What if there’s too much paper?’”
      + Nobody seemed to find this as calming as it should have been.
  - length: short
    scene: { place: 3, pose: sit, mood: frustrated, companion: worried, prop: letter }
    simple: |
      [team] {hero} and {partners} answered each slip.
      [friend] {hero} and {friend} answered each slip.
      [else] {hero} tried to answer each slip.
      But for each answer, it printed two more.
      + It seemed to be having a great time.
      [funny] “What if soup has feelings?” it asked.
      [else] Soon the pile was chin deep.
    rich: |
      {hero} decided to answer every last what-if, until the thing ran out.
      [team] {partners} read them aloud, and each one got a calm, sensible reply.
      [friend] {they} sent a slip to fetch {their} friend {friend}, and they worked in shifts.
      [else] “What if the roof falls in?” got a short talk on roofs.
      But each good answer only made the machine hum and print two more.
      An hour later, one slip said, “What if {hero} can’t fix this?”
      + That one was harder to throw away than the rest.
      @echo
  - length: medium
    scene: { place: 3, pose: think, mood: surprised, companion: sleepy, prop: box }
    simple: |
      {companion} stopped answering to yawn.
      The box slowed down for a bit.
      [team] {partners} saw it too, and poked {hero}.
      [else] {hero} took note of that.
      + Then {companion} spoke, and it sped up.
    rich: |
      {companion} started on the next answer, but it turned into a very long yawn.
      For as long as the yawn lasted, the machine’s little light grew dim.
      [team] {partners} saw it too, and gave {hero} a nudge.
      [friend] {friend} saw it too, and gave {hero} a nudge.
      [else] {hero} saw it happen and kept very still.
      Then {companion} said, “No, that can’t happen, I’ve checked,” and the light blazed up.
      + There was a small noise from inside, which sounded a lot like a burp.
      + So it did run on something, after all.
  - length: long
    scene: { place: 3, pose: sit, mood: calm, companion: worried, prop: letter }
    simple: |
      {hero} dug down to the very first slip.
      It said, “What if I’m no good at this?”
      “I’ve been trying to be sure,” said {companion}.
      + But no one can be that sure.
    rich: |
      {hero} dug to the bottom of the heap and found the very first slip.
      It was soft with handling, and it said, “What if I’m not a real inventor?”
      “I’ve answered that one four hundred times,” said {companion} quietly.
      “It feels better for a minute.
      Then I need to be just a bit more sure.”
      [team] {partners} had a slip or two like that, and said so.
      [else]
      + There did not seem to be any amount of sure that would be enough.
      + It was like trying to fill a bath with the plug out.
  - length: short
    scene: { place: 3, pose: breathe, mood: calm, companion: sleepy, prop: box }
    simple: |
      [interest] “What if you forget {interest}?” it asked {hero}.
      [else] {hero} saw that the box fed on answers.
      {they} just shrugged, “{refrain}.”
      With no answers to eat, the box stopped.
      + It was so quiet that {companion} yawned.
    rich: |
      [interest] There were big questions about {interest} that {hero} couldn’t answer, and that was fine.
      [else] It struck {hero} that a question does not have to be answered.
      “It runs on answers,” {they} whispered, “so let’s stop feeding it.”
      When the next slip came, {they} shrugged and said, “{refrain}.”
      The machine tried a bigger one, in red.
      {companion} gulped, and then said the same.
      + It itched, leaving a question open like that, but the itch wore off.
      The pings came slower, and slower, until the little light went out.
  - length: medium
    scene: { place: 2, pose: sit, mood: calm, companion: sleepy, prop: blanket }
    simple: |
      All those slips made a fine, soft bed.
      [team] {partners} helped {hero} heap them up.
      [else] {hero} helped heap them up.
      {companion} lay down on six days of worry.
      + It was the best thing {companion.they} had ever made.
    rich: |
      That left nine tons of paper, and {hero} had a thought about that too.
      [team] {partners} crumpled the slips and stuffed them into {a cover}, folded double.
      [friend] {friend} helped to crumple the slips and stuff them into a giant sack.
      [else] They crumpled the slips and stuffed them into a giant sack.
      {companion} sank into it with a soft {sound} and did not come up.
      “They’re much nicer when you don’t read them,” said a muffled voice.
      + It was the first of {companion}’s inventions to do what it was meant to.
      + Orders were soon coming in from all over {land}.
  - length: long
    scene: { place: 1, pose: sit, mood: sleepy, companion: sleepy, prop: box }
    simple: |
      Later, the box gave one small ping.
      {hero} read, “What if it all goes fine?”
      {companion} smiled and let that one be, too.
      + They kept the box as a doorstop.
    rich: |
      Much later, the machine stirred and pushed out one last, faint slip.
      {companion} opened one eye, but did not get up.
      The thing would most likely do that now and then.
      {hero} picked up the slip and read, “What if it all turns out fine?”
      They thought about it, and then they left that one unanswered as well.
      + It lay on the floor between them, not bothering anyone.
      + All over {land}, people were slowly taking off their helmets.
return:
  simple: |
    [color] {hero} drifted back on {a favorite} paper plane.
    [favorite] {hero} drifted back to thoughts of {favorite}.
    [else] The way back was nice and quiet.
  rich: |
    [color] In the hush, {hero} watched the sky turn a calm, deep {favorite}.
    [favorite] In the hush, {hero} found {their} thoughts wandering off to {favorite}, and let them.
    [else] The hush that followed was as deep and soft as a pillow.
    + For once, nobody had a single question.
    Little by little, {land} faded out and the everyday room faded back in.
bedtime:
  scene: { room: bedroom, pose: sleep, mood: sleepy, prop: blanket }
  simple: |
    [the-dark] In the dark, one what-if went ping at {hero}.
    [else] In bed, one last what-if went ping at {hero}.
    + It waited to be fed.
    {they} let it be, and soon they both slept.
  rich: |
    [the-dark] In bed, one last what-if pinged at {hero} from a dark corner.
    [else] In bed, one last what-if pinged at the back of {hero}’s {mind/minds}.
    {they} left it lying there unanswered, and turned the pillow over.
    + It pinged once more, without much hope.
    Then its little light went out, and {they} slept.
