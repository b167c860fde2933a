ages: older
best_ages: { min: 9, max: 14 }
structure: heist in reverse
tones: [funny, brave]
needs: [courage, cool_down]
topics: [heists, museums, owning up]
title: "{hero} and the Great Put-It-Back Job"
refrain: Keep it simple
feat: pulled off a backward heist
departure:
  simple: |
    Then a hatch in the floor said, “Psst.”
    [team] They slid down to {land}.
    [else] {party} slid down to {land}.
  rich: |
    “Psst,” said a hatch in the floor, which was new.
    + “Act natural,” it added, which is hard when a floor is talking to you.
    A long slide ran down from it and came out somewhere in {land}.
pages:
  - length: short
    scene: { place: 1, pose: stand, mood: surprised, companion: worried, prop: map }
    simple: |
      {companion} the {companion.kind} showed {hero} {a treasure}.
      “I took it from the museum by mistake.
      Help me sneak it back past the guard!”
      + “It’s like a heist, but the wrong way round.”
    rich: |
      At the bottom waited {companion}, {a companion.kind} in dark glasses and a terrible state.
      “Last week I left the museum with their {treasure} stuck to my {companion.part}.
      It was a mistake, but now it’s been so long that it looks bad.”
      + {companion} had hardly slept since, and jumped whenever anyone said hello.
      “So you want to break in, past the guard?” asked {hero}.
      “And then you want to leave something?”
      [brave] It was the worst plan {they} had ever heard, and {they} {were} in.
      [else] {companion} nodded and unrolled a plan with forty-one steps.
  - length: medium
    scene: { place: 1, pose: think, mood: calm, companion: happy, prop: map }
    simple: |
      {companion} gave out code names.
      {hero} got to be Night Hawk.
      [team] {partners} had to share Toast.
      [else]
      + No one could keep them straight.
    rich: |
      Step one was code names, and {companion} had been up all night choosing them.
      {hero} was to be Night Hawk, while {companion} would answer only to The Shadow.
      [team] The good names had run out, so {partners} got Toast.
      [else]
      Steps two to nine were about bird calls, and step ten was lunch.
      “Couldn’t you just tell them what happened?” asked {hero}.
      + The dark glasses turned slowly toward {them}.
      + “The Shadow would rather dig a tunnel,” said {companion}.
  - length: long
    scene: { place: 2, pose: think, mood: determined, companion: worried, prop: box }
    simple: |
      {hero} spied on Moss, the guard.
      Moss had covered up the empty case.
      [team] {partners} saw him gulp a lot.
      [else]
      + He did not look well.
    rich: |
      Every job starts with a stakeout, so {hero} watched the museum from {place2}.
      The guard was {a local} named Moss.
      He had never missed a day of work in his life.
      He had draped {a cover} over the empty case, with a sign saying RESTING.
      Whenever a visitor came near it, he began to talk loudly about the gift shop.
      [team] {partners} counted eleven gulps in a single minute.
      [else]
      + “He’s on to us,” breathed {companion}, “and look how cool he’s playing it.”
      + Moss did not look cool so much as damp.
  - length: long
    scene: { place: 2, pose: hold, mood: frustrated, companion: worried, prop: hat }
    simple: |
      {hero} dressed {companion} up as a statue.
      [team] {partners} wheeled the statue to the back gate.
      [else] They got as far as the back gate.
      Then the statue sneezed.
      + It said sorry, too, which did not help.
    rich: |
      Step nineteen was to have {companion} delivered to the museum as a statue.
      {hero} did the gray paint, and the result was really quite good.
      [team] {partners} pushed the cart and said it was a gift from a duke.
      [else] {they} told the back gate it was a gift from a duke.
      All went well until an art expert came by.
      She called it a poor copy with a silly face.
      “I beg your pardon,” said the statue, and they had to leave quickly.
      + The paint took an hour to scrub off.
      + {companion} sulked for two.
  - length: short
    scene: { place: 3, pose: hold, mood: frustrated, companion: worried, prop: rope }
    simple: |
      {hero} tried to lower it through the roof.
      [funny] {helper} just hooked the guard’s hat.
      [else] {helper} ran out of rope.
      + The guard looked up, and they all froze.
      {companion} began an even bigger plan.
    rich: |
      The main plan was to lower the {treasure} through the roof.
      [team] {partners} held the rope while {hero} steered it toward the empty case.
      [friend] {their} friend {friend} came along to help {hero} steer it down on a rope.
      [else] {hero} let it down on {a rope}, right over the empty case.
      It swung, missed, and came back up wearing the guard’s hat.
      “Now we have two things to put back,” whispered {companion}.
      + Far below, the guard patted the top of his head and sighed.
      @echo
      {companion} began a new plan, which had sixty steps and a trained moth.
  - length: medium
    scene: { place: 1, pose: sit, mood: calm, companion: worried, prop: map }
    simple: |
      {hero} asked why the plan was so long.
      “I can’t face the guard,” said {companion}.
      [team] {partners} put down the map.
      [else]
      + That was a lot of work to skip one talk.
    rich: |
      Back at the hideout, {hero} read the new plan from end to end.
      “All of these steps go around the same spot,” {they} said.
      [team] {partners} traced the routes, and each one swerved to miss the front desk.
      [friend] {friend} traced the routes, and each one swerved to miss the front desk.
      [else] There were arrows over, under and behind the front desk, but none to it.
      “That’s where I’d have to see the guard’s face,” said {companion} in a low voice.
      + “I’ve pictured it all week, and it gets more disappointed every time.”
      + The dark glasses had slipped, and the eyes behind them were very tired.
  - length: long
    scene: { place: 2, pose: think, mood: surprised, prop: lantern }
    simple: |
      That night, {hero} saw a small light.
      It was Moss, searching under each bench.
      [team] {partners} heard him say, “Please be here.”
      [else] “Please be here,” he kept saying.
      + He did not sound mad at all.
    rich: |
      After closing time, {hero} noticed a small light bobbing about at {place2}.
      It was Moss, without his hat, looking under the benches one by one.
      When he got to the last bench, he went back and started on the first.
      [team] {partners} got near enough to hear him say, “Please, please be here.”
      [else] “Please be here,” he said to each of them, “oh, please be here.”
      + That is not how a guard sounds when he is closing in on a crook.
      + It was, however, exactly how {companion} sounded.
  - length: short
    scene: { place: 3, pose: stand, mood: happy, companion: happy, prop: hat }
    simple: |
      [interest] {hero} once lost a book on {interest}, and understood.
      [else] {hero} bet the guard just wanted it back.
      “He just wants it back, so let’s knock.”
      {companion} owned up, and the guard cheered!
      + He had thought it was all his fault.
    rich: |
      [interest] {hero} had once lost a book on {interest}, and had only wanted it back.
      [else] {hero} tried thinking like the guard, who surely just wanted the thing back.
      “{refrain},” {they} said, and knocked on the museum’s front door.
      “I took this by mistake, and I’m sorry,” said {companion}.
      + It took six seconds, and the worst part was over by the second one.
      The guard stared at the {treasure}, and then he hugged it.
      “I thought I’d lost it,” he said.
      “I’ve been too scared to tell a soul.”
  - length: medium
    scene: { place: 3, pose: hold, mood: happy, companion: happy, prop: map }
    simple: |
      The guard showed {hero} his own plan.
      He was carving a fake from soap.
      It had fifty steps.
      + {companion} thought it was a work of art.
    rich: |
      Over a plate of {food}, the guard showed {hero} a long roll of paper.
      It was his own plan, for carving a fake {treasure} out of soap.
      It had fifty-two steps, and the last was to change his name and move away.
      [team] {partners} laid the two plans side by side, and they filled the hall.
      [else]
      “Step thirty is beautiful,” said {companion}, one artist to another.
      + Between them, they had lost fourteen nights of sleep.
      + Their homes, it turned out, were on the same street.
  - length: long
    scene: { place: 1, pose: wave, mood: happy, companion: happy, prop: key }
    simple: |
      On the way out, {hero} heard a clink.
      The guard’s keys were stuck to {companion}.
      This time, {companion} turned right around.
      + It took one step.
    rich: |
      They were halfway to {place1} when {hero} heard something jingle.
      The museum’s keys were hanging from {companion}’s {companion.part}.
      There was a long pause, in which the words “trained moth” could almost be heard.
      [team] {partners} said nothing, very clearly.
      [else]
      Then {companion} took off the dark glasses, turned around, and went to knock.
      + The whole job was done in under a minute.
      + It is still the fastest in the history of {land}.
return:
  simple: |
    [food] {hero} slid back, with {favorite} for loot.
    [color] {hero} slid back in {a favorite} mask.
    [toy] {hero} slid back with a sticker for {favorite}.
    [pet] {hero} slid back with a treat for {favorite}.
    [favorite] {hero} slid back with a postcard of {favorite}.
    [else] The way back took just one step.
  rich: |
    [food] The only loot was the guard’s snack of {favorite}, which he insisted on sharing.
    [color] The only loot was {a favorite} pencil from the gift shop, fully paid for.
    [toy] The guard gave {hero} a museum sticker, and a tiny one for {favorite}.
    [pet] The guard gave {hero} a free pass for life, with one for {favorite} too.
    [favorite] The only loot was a postcard of {favorite} from the gift shop, fully paid for.
    [else] There was no loot to share out, which made the goodbyes nice and quick.
    + {companion} offered a secret route home, by way of three drains.
    The hatch was still open, and this time the slide ran back up.
bedtime:
  scene: { room: bedroom, pose: sleep, mood: sleepy, prop: blanket }
  simple: |
    {hero}’s plan for sleep had just one step.
    + [the-dark] The dark was good cover, and on {their} side.
    [else] There were no ropes in it at all.
    [the-dark] Under cover of dark, {they} shut {their} eyes.
    [else] {they} shut {their} eyes, and it worked.
  rich: |
    {hero} had a plan for getting to sleep, and it had forty-one steps.
    [the-dark] {they} crossed out all the ones about the dark, which was only good cover.
    [else] {they} crossed out the sheep, the counting, and the turning of the pillow.
    + Out went the ropes, the code names, and the trained moth.
    With the one step that was left, {they} shut {their} eyes and slept.
