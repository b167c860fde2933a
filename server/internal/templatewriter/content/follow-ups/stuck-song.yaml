ages: older
title: "{hero} Writes the Second Verse"
before_skill:
  - length: short
    scene: { pose: think, mood: worried, prop: drum }
    simple: |
      {premise}
      One line stuck in {hero}’s head.
      “{thought},” it sang.
      + It played all day long.
    rich: |
      {premise}
      Out of all that, {hero}’s brain had made a song.
      It had just one line, and the line was, “{thought}.”
      It had a slow, thumping beat, with the {feeling} on bass.
      + It was not a good song, but those are always the ones that stick.
      When it got to the end, it took a breath and began again.
  - length: medium
    scene: { room: classroom, pose: sit, mood: frustrated }
    simple: |
      It played while {hero} did math.
      [interest] It drowned out thoughts of {interest}.
      [else] It played all through lunch.
      {their} pencil tapped along.
      + That felt like a betrayal.
    rich: |
      It played through math, where {hero} caught {their} pencil tapping along.
      [interest] It played when a friend asked about {interest}, and {they} had to say, “What?”
      [else] It played when a friend told a long story, and {they} had to say, “What?”
      + It fit the rhythm of going up stairs, and also of chewing.
      The bus wipers knew it, and so did the washing machine.
      It was number one on every station {they} had.
      + No one else could hear a thing, which was hard to believe at that volume.
  - length: long
    scene: { room: bedroom, pose: sit, mood: sad }
    simple: |
      {hero} had heard it so much, it felt true.
      Songs can do that.
      {they} still knew a bed ad by heart.
      + {they} had never tried those beds.
    rich: |
      The worst part was that {hero} had started to believe it.
      If you hear a thing enough times, it wears a groove.
      + After that, it does not have to be true to feel familiar.
      {they} still knew each word of an ad for “the best beds in town.”
      {they} had never checked on those beds, and yet {they} felt quite sure of them.
      + It was worrying to think that the rest of {their} mind might work the same way.
  - length: medium
    scene: { room: living_room, pose: stand, mood: frustrated, prop: drum }
    simple: |
      {hero} tried to drown it out.
      {they} played a loud, happy tune.
      Now {they} had two songs stuck.
      + They did not go together.
    rich: |
      {hero} tried to drown it out with the most cheerful tune {they} knew.
      It was about sunshine, and it had a lot of clapping.
      + It was the sort of thing they play in ads for yogurt.
      {they} played it six times in a row, as loud as {they} {were} allowed.
      When it stopped, the old song was still going, and now it had clapping too.
      + It was the saddest thing with hand claps that anyone had ever made.
  - length: short
    scene: { pose: sit, mood: frustrated }
    simple: |
      “Stop it!” said {hero} out loud.
      The song just got louder.
      “I’m listening,” said {adult.with_role}.
      + {hero}’s face went hot.
    rich: |
      {hero} ordered {themself} not to think of it for one full minute.
      That meant checking every few seconds, and each check hit play.
      “Oh, will you stop!” {they} said, and found that {they} had said it out loud.
      {adult.with_role}, who had not been doing anything, looked up.
      + {hero} wished very much for a trapdoor, but the {feeling} only turned up the bass.
      “I don’t think that was meant for me, but I’m listening,” said {adult}.
after_skill:
  - length: short
    scene: { pose: hold, mood: determined, prop: book }
    simple: |
      Maybe {hero}’s song needed a next line.
      “But I can {step}.”
      {they} told {adult} both lines.
      + It did not rhyme, and that was fine.
    rich: |
      {hero} had heard that a song sticks when you know just one part.
      Your brain keeps going back to the start, looking for what comes next.
      So {they} quit trying to stop it, and wrote a second verse.
      It went, “This is hard, and I can still {step}.”
      + It did not rhyme or fit the beat, but it did go somewhere.
      {they} said both verses to {adult}, and explained about {trouble}.
  - length: medium
    scene: { pose: sit, mood: calm }
    simple: |
      “That’s a hard first line,” said {adult}.
      “Can I add one?”
      It was, “And {hero} has backup.”
      + {they} let it stay in.
    rich: |
      “That first verse is a heavy thing to hear all day,” said {adult}.
      “I don’t agree with it, but I can see how it got written.”
      + {hero} had expected to be told to cheer up, and was glad not to be.
      Then {adult} asked if the song had room for one more voice.
      {hero} said it might, as long as there was no actual singing.
      + They agreed that the new part would go, “You’ve got backup,” and be spoken.
  - length: long
    scene: { pose: think, mood: calm, prop: drum }
    simple: |
      The old line came around again.
      This time, {hero} let it play.
      Then {they} went on to the next one.
      + It was like getting off a ride.
    rich: |
      Sure enough, the first verse came around again within the hour.
      + It came in on the same beat as always, sure of its welcome.
      {hero} felt {their} jaw get ready for a fight, and let it go slack.
      {they} let the line play all the way through, and then {they} went on to the next.
      There was a short, surprised gap, as if the band had lost its place.
      + In the gap {they} heard a bird, a door and somebody laughing a long way off.
  - length: short
    scene: { pose: walk, mood: calm }
    simple: |
      {outcome}
      That gave {hero} a third line.
      Now the song led somewhere.
      + {they} hummed it on the way home.
    rich: |
      {outcome}
      {hero} supposed that would have to be verse three.
      The first verse was still in the song, and some days it was still the loudest.
      But it was only the way the thing began now.
      + Plenty of good songs start out low and take their time to get anywhere.
      That night {they} got all the way through brushing {their} teeth in silence.
  - length: long
    scene: { room: kitchen, pose: cheer, mood: happy }
    simple: |
      A week on, {hero} had a new song stuck.
      It was that ad for beds.
      {they} had never been so glad.
      + {they} sang it all through breakfast.
    rich: |
      A week or two later, {hero} woke up with something going around in {their} head.
      {they} lay still and braced for the thumping bass.
      + But this had a jingle to it, and some sort of banjo.
      It was the ad for the best beds in town.
      It was a truly awful song, and {they} sang it all the way down the hall.
      + {they} even did the phone number at the end, with both of the high notes.
report:
  summaries:
    - "In today’s made-up story about {trouble}, one painful thought played in {hero}’s head like a stuck song. Fighting it made it louder, so {hero} added a second verse with a next step and shared it with a trusted adult."
    - "We read a made-up story about {trouble}, in which {hero} could not switch off a thought, but could decide what came after it, with an adult listening."
  questions:
    - "What happened when {hero} tried to force the song to stop?"
    - "Does a thought ever get stuck on repeat for you? What could its second verse be?"
