ages: any
best_ages: { min: 5, max: 11 }
gentle: true
structure: call and response
tones: [curious, calm]
needs: [together, comfort]
topics: [echoes]
title: "The Missing Echo"
refrain: Here we are
feat: found a lost echo
join_in: Everyone cups their hands, calls “Here we are,” then cups an ear and whispers it back.
departure:
  simple: |
    Then news came: {land} had lost its echo.
    Off they went to help.
  rich: |
    Just then, a note slid in that said, “Lost, one echo, please help.”
    + It said so only once, which showed how bad things were.
    {hero} followed the map on the back all the way to {land}.
pages:
  - length: short
    scene: { place: 1, pose: wave, mood: surprised, companion: worried }
    simple: |
      “It used to say my words back,” said {companion} the {companion.kind}.
      + “Now I say hello, and that is that.”
      {team} looked up high for it.
      [funny] {team} looked in a sock.
      [else] {team} looked down low.
    rich: |
      {a companion.kind} named {companion} met them at {place1}, looking glum.
      “I say good morning, and no one says it back,” {companion.they} said.
      + “I never knew how much I liked being agreed with.”
      {team} searched {tall}, since echoes like a high spot.
      [funny] {team} checked inside a sock, just to rule it out.
      [else] {team} checked each hole and hollow on the way down.
      + They found a lot of quiet, but none of it had an echo in it.
  - length: long
    scene: { place: 1, pose: hold, mood: determined, companion: worried, prop: crayons }
    simple: |
      {team} made a big LOST sign.
      But what does an echo look like?
      + Not one of them had ever seen it.
      {team} drew nothing, two times.
    rich: |
      {team} made a poster, with a space left for a picture.
      “What does it look like?” they asked, and {companion} had to think.
      + “It takes after whoever spoke last,” {companion.they} said in the end.
      So {team} drew nothing at all, and then a smaller nothing next to it.
      The {crowd} all agreed that it looked just like the echo.
      + Several of them thought they had not seen it that very morning.
  - length: medium
    scene: { place: 2, pose: think, mood: surprised, companion: happy }
    simple: |
      “Hello,” called {team}.
      “Hello,” said a voice, and they all ran!
      + Had they found it so soon?
      But it was just a polite {local}.
    rich: |
      At {place2}, {team} called out a big, clear hello.
      “Hello,” said a voice, and the whole search party rushed toward it.
      + “Is that you?” they cried, and the voice said, “Yes, I think so.”
      {team} lifted {a cover} and found one very polite {local}.
      “I can say it again if that would help,” it offered.
      + They thanked it, but it just would not have been the same.
  - length: short
    scene: { place: 2, pose: cheer, mood: frustrated, companion: worried, prop: drum }
    simple: |
      {team} drummed, on and on.
      [interest] {team} yelled all about {interest}.
      [else] {team} sang a song with no end.
      + What a lot of noise they made!
      “{refrain},” they yelled, but no echo came.
    rich: |
      To tempt it out, {team} beat a drum without a break.
      [interest] {team} shouted facts about {interest}, which no echo could resist.
      [else] {team} sang a song with forty verses and no gaps.
      + {companion} went {sound}, {sound}, {sound} on top of it all.
      “{refrain},” they all yelled, over and over and over.
      It was the best noise they had ever made, and nothing came back.
      + There was not a crack in it wide enough to slip a word through.
  - length: long
    scene: { place: 2, pose: sit, mood: sad, companion: worried }
    simple: |
      “What if it found a new home?” asked {companion}.
      + “What if it likes them more than me?”
      {team} gave {companion.them} a pat.
      {team} said, “We won’t give up.”
    rich: |
      “Maybe it has moved to some big, fancy canyon,” said {companion}.
      + “I would not blame it, when all I ever say is {sound}.”
      {team} moved closer, so that {companion.they} had someone to lean on.
      “A friend who hangs on your every word won’t go far,” said {team}.
      Then they all began talking at once about where to look next.
      + Behind them, the dust stirred, as if someone had put up a hand.
  - length: medium
    scene: { place: 3, pose: think, mood: surprised, companion: worried }
    simple: |
      At {place3}, they ran out of breath.
      {team} heard a tiny “um.”
      + It was as small as a crumb.
      Who was trying to get a word in?
    rich: |
      By the time they got to {place3}, they had run out of breath.
      For half a second, no one in {land} made a sound.
      + It was the first gap there had been all week.
      In that half second, {team} heard a very small “um.”
      {team} knew that sound, which is how it feels to wait for a turn.
      + Then {companion} sneezed, and the little voice was gone again.
  - length: short
    scene: { place: 3, pose: sit, mood: calm, companion: happy }
    simple: |
      “Hush, it needs a turn,” said {team}.
      {team} called, “{refrain},” and waited.
      + Not one of them made a peep.
      “{refrain},” said the happy echo.
    rich: |
      “It isn’t lost,” said {team}, “it just can’t get a turn.”
      So {team} called, “{refrain},” one time, and stopped.
      + Everyone held still and left a gap, just the size of three words.
      The quiet stretched out, as long and smooth as a ribbon.
      “{refrain},” said a small, glad voice, from right beside them.
      + It had been following them around all day, too polite to butt in.
  - length: long
    scene: { place: 3, pose: cheer, mood: surprised, companion: happy }
    simple: |
      The echo had saved up a whole week!
      Out came ten hellos and a burp.
      + “Pardon me,” said {companion}, a bit late.
      {team} counted six sneezes.
    rich: |
      The echo had a whole week saved up, and out it all came.
      There were ninety hellos, a drum solo, and a long burp.
      + “That one was from Monday,” said {companion}, not looking at anyone.
      {team} counted the sneezes and said “bless you” to each one.
      {team} made sure that no one spoke until it was done.
      + Last of all came the blessings, and the echo was all caught up.
  - length: long
    scene: { place: 3, pose: sit, mood: happy, companion: happy }
    simple: |
      “Do you want to go first?” asked {team}.
      The echo had never gone first.
      + It thought for a long, long time.
      “Pickle,” it said, and they all said, “Pickle!”
    rich: |
      Then {team} asked if the echo would like to go first for once.
      No one had ever asked it that, in a thousand years.
      + It had heard every word there is, and it took its time choosing.
      “Pickle,” it said at last, in a voice that shook with pride.
      “Pickle, pickle, pickle,” they all said back, a bit softer each time.
      + The echo said that they had a real gift for the work.
  - length: medium
    scene: { place: 3, pose: wave, mood: happy, companion: happy, prop: letter }
    simple: |
      {team} made a new sign for {land}.
      It said, “Please leave a gap.”
      + {companion} tried it out right away.
      “I missed you,” said {companion}, and heard it back.
    rich: |
      {team} painted a sign for {place3} that said, “Please leave a gap.”
      {companion} read it twice, and then cleared {companion.their} throat.
      + There was a great deal that {companion.they} wanted to say, but {companion.they} kept it short.
      “I missed you,” {companion.they} said, and waited for as long as it took.
      “Missed you,” said the echo, and you could tell that it meant it.
      + For a good while after that, no one felt the need to add a thing.
return:
  simple: |
    The echo sang, “Bye, bye,” all the way back.
  rich: |
    {hero} called one goodbye, and left plenty of room after it.
    + It was the widest gap in all of {land}.
    The echo made that one goodbye last for the whole trip back.
