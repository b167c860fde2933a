ages: young
best_ages: { min: 4, max: 8 }
structure: follow the leader
tones: [funny, curious]
needs: [switch, together]
topics: [parade, getting lost]
title: "The Line With No Front"
refrain: Come along, come along
feat: led a lost parade
join_in: Everyone pats their knees like marching feet and sings “Come along, come along.”
departure:
  simple: |
    Then they saw a trail of small prints.
    It led them to {land}.
  rich: |
    Just then, there came a far-off sound of pit, pat, pit, pat.
    + It did not get nearer, and it did not go away.
    {hero} went to see who it was, and ended up in {land}.
pages:
  - length: short
    scene: { place: 1, pose: wave, mood: surprised, companion: worried }
    simple: |
      {team} saw {crowd} marching by.
      {team} asked where they were going.
      + They had been on their way for days.
      “To a picnic,” puffed {companion} the {companion.kind}.
    rich: |
      At {place1}, {team} saw a long line of {crowd} going by.
      In the middle was {a companion.kind} named {companion}, with a basket.
      + They all looked worn out, but they kept very nicely in step.
      “Where are you off to?” asked {team}, keeping up.
      “To a picnic,” puffed {companion}, “and we’ve been on our way for three days.”
      + Everyone felt that it must be a very good one, to be so far away.
  - length: medium
    scene: { place: 1, pose: walk, mood: surprised, companion: worried, prop: basket }
    simple: |
      “Who is the leader?” asked {team}.
      “The one in front of me,” said {a local}.
      + So they asked the one in front.
      “The one in front of me,” said that one!
    rich: |
      “Who is the leader of this line?” asked {team}, stopping {a local}.
      “The one in front of me,” it said, so they asked that one.
      + “The one in front of me,” it said, and so did the next.
      {team} went on up the line, and got the same answer forty times.
      The last one said, “I told you before, it’s the one in front of me.”
      + That was odd, as they were sure they had not turned back.
  - length: long
    scene: { place: 1, pose: hold, mood: determined, companion: happy, prop: drum }
    simple: |
      {team} beat a drum to speed things up.
      Pit-pat-pit-pat went the line!
      + Dust flew, and hats flew too.
      But they still did not get there.
    rich: |
      “Maybe you just need to go faster,” said {team}, and got a drum.
      Pit-pat-pit-pat went the line, in a big cloud of dust.
      + Hats flew off, and a little later they landed on other heads.
      {team} timed it, and it was twice as fast as before.
      Now they were not getting to the picnic in half the time.
      + “This is more like it,” panted {companion}, going by again.
  - length: short
    scene: { place: 1, pose: walk, mood: frustrated, companion: worried }
    simple: |
      {team} marched too, past {a boulder}.
      [funny] {team} said hello to it six times.
      [else] {team} went past it again, and again.
      + Was that the very same {boulder}?
      Oh no, they were going round in a ring!
    rich: |
      To help, {team} got in line, and soon they passed {a boulder}.
      A bit later they passed one just like it, and then one more.
      + “There are a lot of those around here,” said {companion}.
      [funny] {team} put a hat on it, and the next one had a hat on too.
      [else] {team} drew a star on it, and the next one had a star too.
      The line was a ring, and all they had done was make it bigger!
      + The first had caught up with the last, and had been following ever since.
  - length: long
    scene: { place: 1, pose: think, mood: surprised, companion: worried }
    simple: |
      “Turn around!” called {team}.
      So they all turned around.
      + Pit, pat, off they went with a cheer.
      Now the ring went the other way.
    rich: |
      “You’re going in a circle, so turn around!” called {team}.
      With a lot of bumping and pardon-me, they all turned around.
      + It felt wonderful to have a new back to look at.
      Off they went with a cheer, in a circle, the other way.
      {team} waved to the {boulder}, which was getting to be an old friend.
      + It did look a bit different from this side.
  - length: medium
    scene: { place: 1, pose: think, mood: calm, companion: worried, prop: rope }
    simple: |
      {team} made a loop of string, to think.
      A loop has no front to follow.
      + Round and round it went.
      Then {team} undid it, and it had a front!
    rich: |
      {team} tied a bit of string in a loop and had a good look.
      It was all middle, with no front to it anywhere.
      + “I would go first,” said each {local}, “but someone is in my way.”
      Then {team} undid the knot and pulled one end to the side.
      The rest of the string came sliding after it, as straight as you please.
      + A front, it seemed, was just a bit of middle that went somewhere new.
  - length: short
    scene: { place: 2, pose: walk, mood: happy, companion: happy, prop: kite }
    simple: |
      “{refrain},” called {team}, and left the ring.
      [interest] {team} led the way, and sang of {interest}.
      [else] {team} led the way with a song.
      + The ring came undone like a bow.
      “{refrain},” sang one long, straight line.
    rich: |
      “This line needs a front, and it can be us,” said {team}.
      [interest] {team} made a flag all about {interest}, and led off to one side.
      [else] {team} made a flag from a scarf, and led off to one side.
      “{refrain},” they sang, and one {local} came, then two.
      + The ring came undone like a shoelace, and out came a tail at the end.
      “{refrain},” sang the whole long line, going somewhere at last.
      + They passed all sorts of things, and each of them only once.
  - length: long
    scene: { place: 2, pose: walk, mood: happy, companion: happy }
    simple: |
      Next, {team} took a turn in front.
      The whole line went wiggle, wiggle.
      + Then it went flap, flap, flap.
      {team} took the back, so none got lost.
    rich: |
      Being the front was such fun that they all took turns at it.
      {team} led a wiggle, and it ran down the line like a wave.
      + When the front sneezed, forty {crowd} sneezed, one after another.
      {team} took the very back, which is just as big a job.
      The back has to see that no one is left, and that no one follows it.
      + Twice the front came a bit too close, and had to be shooed away.
  - length: medium
    scene: { place: 3, pose: sit, mood: happy, companion: happy, prop: basket }
    simple: |
      And there was the picnic spot!
      {team} counted the steps it took.
      + One, two, three, and a few more.
      It had been just ten steps away.
    rich: |
      Almost at once, they came to the picnic spot at {place3}.
      {team} looked back, and there was the {boulder}, quite close by.
      + They had gone past the turning nine hundred times.
      {team} counted, and the whole trip came to just ten steps.
      “It does feel shorter when you go straight there,” said {companion}.
      + The {crowd} flopped down, with their feet still going pit, pat.
  - length: long
    scene: { place: 3, pose: sit, mood: happy, companion: happy, prop: apple }
    simple: |
      {team} sat them all in a ring.
      Round and round went the {food}.
      + “Who takes the first bite?” asked {a local}.
      “We know how to fix that,” said {team}.
    rich: |
      {team} sat them in a ring, which is a good shape for sitting.
      {companion} passed the {food} along, and so did the next one.
      + Each was too polite to take any before the one in front.
      The plate had gone by six times when the children saw the problem.
      “Oh no, not again,” said {team}, and took the first bite.
      + After that, it all went down very nicely.
return:
  simple: |
    [short] They led {companion} to the picnic, then marched back.
    [else] When the picnic was done, they marched back.
  rich: |
    When the picnic was all gone, {hero} lined up to go.
    + They checked that they had one front and one back, with a gap between.
    Pit, pat, pit, pat, they came straight back without a single loop.
